import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Coins from "lucide-react-native/icons/coins";
import Gift from "lucide-react-native/icons/gift";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Moon from "lucide-react-native/icons/moon";
import Signal from "lucide-react-native/icons/signal";
import WavesHorizontal from "lucide-react-native/icons/waves-horizontal";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { useFormatters } from "../../context/FormattersContext";
import { useSelector } from "../../context/RuntimeContext";
import { selectTransactionOrigin } from "../../store/rewards";
import { TierGlyph } from "../habits/TierGlyph";
import { ListRow } from "../ui/ListRow";
import { Typography } from "../ui/Typography";

const ORIGIN_ICONS = {
  rewards: Gift,
  thoughtRecords: MessageSquareText,
  exposures: Signal,
  urgeSessions: WavesHorizontal,
  screenerResults: ClipboardList,
  sleepEntries: Moon,
};

export function TransactionRow({ transaction }) {
  const { t } = useTranslation("rewards");
  const { formatNumber, formatTimestamp } = useFormatters();
  const { kind, name, tier } = useSelector(
    useShallow((state) => selectTransactionOrigin(state, transaction)),
  );
  const isEarned = transaction.amount > 0;
  const count = Math.abs(transaction.amount);
  const time = formatTimestamp(transaction.at);

  return (
    <ListRow
      icon={ORIGIN_ICONS[kind] ?? Coins}
      leading={tier && <TierGlyph tier={tier} size={20} />}
      title={name ?? t(`history.origins.${kind}`)}
      subtitle={tier ? t("history.tierAndTime", { tier: t(`habits:tiers.${tier}`), time }) : time}
      trailing={
        <Typography variant="control" tone={isEarned ? "progress" : "textStrong"}>
          {`${isEarned ? "+" : "−"}${formatNumber(count)}`}
        </Typography>
      }
    />
  );
}
