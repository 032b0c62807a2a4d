import { router } from "expo-router";
import Coins from "lucide-react-native/icons/coins";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useSelector } from "../../context/RuntimeContext";
import { useSetting } from "../../hooks/useSetting";
import { selectCoinBalance } from "../../store/coinLedger";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { TabHeader } from "../ui/TabHeader";

function CoinBalanceButton() {
  const { t } = useTranslation("habits");
  const { formatNumber } = useFormatters();
  const balance = useSelector(selectCoinBalance);
  return (
    <Button
      isPill
      variant="outline"
      icon={Coins}
      iconTone="gold"
      label={formatNumber(balance)}
      aria-label={t("today.coinBalance", { count: balance })}
      onPress={() => router.navigate("/rewards")}
    />
  );
}

export function TodayHeader({ today }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const areScoresHidden = useSetting("areScoresHidden");
  return (
    <TabHeader title={t("tabs.today")} subtitle={formatDate(today, "full")}>
      {!areScoresHidden && <CoinBalanceButton />}
      <IconButton
        icon={Settings}
        label={t("settings:title")}
        onPress={() => router.navigate("/settings")}
      />
    </TabHeader>
  );
}
