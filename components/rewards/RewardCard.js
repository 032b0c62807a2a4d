import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { computeShortfall } from "../../domain/rewards/redemption";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { ProgressBar } from "../ui/ProgressBar";
import { Typography } from "../ui/Typography";

export function RewardCard({ reward, balance, onEdit, onRedeem }) {
  const { t } = useTranslation("rewards");
  const isCompact = useIsCompactLayout();
  const { name, cost } = reward;
  const shortfall = computeShortfall(reward, balance);
  const isAffordable = shortfall === 0;

  return (
    <Card>
      <View className="-mr-3 -mt-1 flex-row items-center">
        <View className="flex-1 gap-0.5">
          <Typography variant="heading">{name}</Typography>
          <Typography variant="detail">{t("coins", { count: cost })}</Typography>
        </View>
        <IconButton
          variant="plain"
          tone="textSubtle"
          icon={Pencil}
          label={t("editLabel", { name })}
          onPress={onEdit}
        />
      </View>
      <View className={isCompact ? "gap-3" : "flex-row items-center gap-4"}>
        <View className={`gap-2 ${isCompact ? "" : "flex-1"}`}>
          <ProgressBar tone="gold" progress={balance / cost} label={t("progressLabel", { name })} />
          <Typography variant="detail" tone="textBody">
            {isAffordable ? t("ready") : t("shortfall", { count: shortfall })}
          </Typography>
        </View>
        <Button
          isPill
          variant={isAffordable ? "primary" : "secondary"}
          label={t("redeem.action")}
          aria-label={t("redeem.label", { name })}
          disabled={!isAffordable}
          onPress={onRedeem}
        />
      </View>
    </Card>
  );
}
