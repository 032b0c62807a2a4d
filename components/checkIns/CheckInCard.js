import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCheckIn } from "../../hooks/checkIns/useCheckIn";
import { Card } from "../ui/Card";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";
import { MoodFace } from "./MoodFace";

const MOODS = [1, 2, 3, 4, 5];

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
      <View role="radiogroup" aria-label={t("title")} className="-mx-1 flex-row">
        {MOODS.map((mood) => {
          const isSelected = mood === selectedMood;
          return (
            <Touchable
              key={mood}
              role="radio"
              aria-label={t(`common:moods.${mood}`)}
              aria-checked={isSelected}
              className="flex-1 px-1"
              onPress={() => toggleMood(mood)}
            >
              <View
                className={`grow items-center justify-center rounded-control ${isSelected ? "bg-action" : "bg-inset"}`}
              >
                <MoodFace mood={mood} tone={isSelected ? "onAction" : "textBody"} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
