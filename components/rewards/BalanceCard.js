import { LinearGradient } from "expo-linear-gradient";
import Coins from "lucide-react-native/icons/coins";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useTheme } from "../../context/ThemeContext";
import { applyOpacity } from "../../design/theme";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Typography } from "../ui/Typography";

export function BalanceCard({ balance }) {
  const { t } = useTranslation("rewards");
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  return (
    <Card className="overflow-hidden">
      <LinearGradient
        colors={[colors.goldTint, applyOpacity(colors.gold, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View accessible className="gap-1">
        <View className="flex-row items-center justify-between gap-3">
          <Typography variant="overline" tone="textBody" className="shrink">
            {t("balance.title")}
          </Typography>
          <Icon icon={Coins} size={24} tone="gold" />
        </View>
        <Typography variant="display">{formatNumber(balance)}</Typography>
        <Typography>{t(balance < 0 ? "balance.negative" : "balance.sources")}</Typography>
      </View>
    </Card>
  );
}
