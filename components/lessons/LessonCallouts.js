import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Typography } from "../ui/Typography";
import { ReadingText } from "./ReadingText";

export function ExampleCallout({ example, tone }) {
  const { t } = useTranslation("lessons");
  const { colors } = useTheme();
  return (
    <View className="gap-2 rounded-card p-4" style={{ backgroundColor: colors[`${tone}Tint`] }}>
      <Typography variant="overline" role="heading" tone={tone}>
        {t("reader.example")}
      </Typography>
      <ReadingText tone="textStrong">{example}</ReadingText>
    </View>
  );
}

export function KeyPointsCallout({ keyPoints, tone }) {
  const { t } = useTranslation("lessons");
  return (
    <Card title={t("reader.keyPoints")}>
      {keyPoints.map((keyPoint) => (
        <View key={keyPoint} className="flex-row gap-3">
          <Icon icon={Check} tone={tone} size={22} />
          <Typography tone="textStrong" className="flex-1">
            {keyPoint}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

export function HelpCallout({ advice }) {
  const { t } = useTranslation("lessons");
  return (
    <Card title={t("reader.help")}>
      <Typography>{advice}</Typography>
      <Button
        isPill
        variant="danger"
        icon={LifeBuoy}
        label={t("common:getHelpNow")}
        className="max-w-full self-start"
        onPress={() => router.navigate("/crisis")}
      />
    </Card>
  );
}
