import { LinearGradient } from "expo-linear-gradient";
import Moon from "lucide-react-native/icons/moon";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useTheme } from "../../context/ThemeContext";
import { applyOpacity } from "../../design/theme";
import { REQUIRED_ENTRY_COUNT, WINDOW_NIGHT_COUNT } from "../../domain/sleep/sleepWindow";
import { useSettingControl } from "../../hooks/settings/useSettingControl";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { ProgressBar } from "../ui/ProgressBar";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";
import { WakeTimeSheet } from "./WakeTimeSheet";

function getExplanationName({ isRaisedToMinimum, adjustmentMin }) {
  if (isRaisedToMinimum) return "minimum";
  if (adjustmentMin === 0) return "unchanged";
  return adjustmentMin > 0 ? "longer" : "shorter";
}

function WindowProgress({ entryCount }) {
  const { t } = useTranslation("sleep");
  const progressText = t("window.progress", { entryCount, requiredCount: REQUIRED_ENTRY_COUNT });
  return (
    <>
      <Typography variant="title">{progressText}</Typography>
      <ProgressBar
        tone="therapy"
        progress={entryCount / REQUIRED_ENTRY_COUNT}
        label={progressText}
      />
      <Typography>
        {t("window.progressHint", {
          requiredCount: REQUIRED_ENTRY_COUNT,
          nightCount: WINDOW_NIGHT_COUNT,
        })}
      </Typography>
    </>
  );
}

function WindowTimes({ sleepWindow, entryCount }) {
  const { t } = useTranslation("sleep");
  const { formatDuration, formatTime } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { bedTime, wakeTime, lengthMin, averageSleepMin } = sleepWindow;
  return (
    <View className="gap-1">
      <Typography variant="title">
        {t("common:dateRange", { start: formatTime(bedTime), end: formatTime(wakeTime) })}
      </Typography>
      <Typography>
        {t(`window.explanations.${getExplanationName(sleepWindow)}`, {
          length: formatDuration(lengthMin),
          average: formatDuration(averageSleepMin),
          entryCount,
        })}
      </Typography>
      <Touchable className="-mb-3 justify-center" onPress={() => setIsSheetOpen(true)}>
        <Typography variant="control" tone="therapy">
          {t("window.changeWakeTime")}
        </Typography>
      </Touchable>
      {isSheetOpen && <WakeTimeSheet wakeTime={wakeTime} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

function WindowContent({ sleepWindow, entryCount }) {
  const { t } = useTranslation("sleep");
  const hasSeenNotice = useSettingControl("hasSeenSleepWindowNotice");
  if (!sleepWindow) return <WindowProgress entryCount={entryCount} />;
  if (hasSeenNotice.value) return <WindowTimes sleepWindow={sleepWindow} entryCount={entryCount} />;
  return (
    <>
      <Typography variant="prompt">{t("window.ready")}</Typography>
      <Typography>{t("window.caution")}</Typography>
      <Button label={t("window.show")} onPress={() => hasSeenNotice.onChange(true)} />
    </>
  );
}

/** `sleepWindow` is null until there are enough entries. */
export function SleepWindowCard({ sleepWindow, entryCount }) {
  const { t } = useTranslation("sleep");
  const { colors } = useTheme();
  return (
    <Card className="overflow-hidden">
      <LinearGradient
        colors={[applyOpacity(colors.therapy, 0.2), applyOpacity(colors.therapy, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="-mb-2 flex-row items-center justify-between gap-3">
        <Typography variant="overline" tone="textBody" role="heading" className="shrink">
          {t("window.title")}
        </Typography>
        <Icon icon={Moon} tone="therapy" />
      </View>
      <WindowContent sleepWindow={sleepWindow} entryCount={entryCount} />
    </Card>
  );
}
