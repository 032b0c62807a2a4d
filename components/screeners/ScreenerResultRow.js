import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useSetting } from "../../hooks/useSetting";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { Typography } from "../ui/Typography";

/** The total is in `trailing`, because a compact layout moves ListRow's `value` to its own line. */
export function ScreenerResultRow({ result }) {
  const { t } = useTranslation("screeners");
  const { formatTimestamp } = useFormatters();
  const areScoresHidden = useSetting("areScoresHidden");
  const title = t(`bands.${result.band}`);
  const subtitle = formatTimestamp(result.at);
  const totalText = areScoresHidden ? null : String(result.total);
  return (
    <ListRow
      aria-label={[title, subtitle, totalText].filter(Boolean).join(", ")}
      title={title}
      subtitle={subtitle}
      trailing={
        <>
          {totalText !== null && <Typography>{totalText}</Typography>}
          <Icon icon={ChevronRight} size={18} tone="textSubtle" />
        </>
      }
      onPress={() => router.navigate(`/screeners/${result.id}`)}
    />
  );
}
