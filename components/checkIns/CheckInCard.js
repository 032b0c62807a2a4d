import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCheckIn } from "../../hooks/checkIns/useCheckIn";
import { Card } from "../ui/Card";
import { Typography } from "../ui/Typography";
import { FaceButtons } from "./FaceButtons";

export function CheckInCard() {
  const { t } = useTranslation("checkIns");
  const { selectedMood, toggleMood } = useCheckIn();

  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Typography variant="overline" role="heading" className="shrink">
          {t("title")}
        </Typography>
        <Typography variant="detail" tone={selectedMood && "textStrong"}>
          {selectedMood ? t(`common:moods.${selectedMood}`) : t("optional")}
        </Typography>
      </View>
      <FaceButtons
        label={t("title")}
        value={selectedMood}
        getValueLabel={(mood) => t(`common:moods.${mood}`)}
        onChange={toggleMood}
      />
    </Card>
  );
}
