import { useTranslation } from "react-i18next";
import { ProgressRing } from "../ui/ProgressRing";
import { Typography } from "../ui/Typography";

export function ScoreRing({ score, isLarge = false }) {
  const { t } = useTranslation();
  return (
    <ProgressRing
      accessible
      role="img"
      aria-label={score === null ? t("habits:score.none") : t("habits:score.label", { score })}
      progress={(score ?? 0) / 100}
      size={isLarge ? 88 : 48}
      strokeWidth={isLarge ? 7 : 4}
    >
      <Typography variant={isLarge ? "title" : "control"} weight={600} maxFontSizeMultiplier={1.3}>
        {score ?? t("noValue")}
      </Typography>
    </ProgressRing>
  );
}
