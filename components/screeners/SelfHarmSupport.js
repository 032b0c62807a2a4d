import { useTranslation } from "react-i18next";
import { CrisisCard } from "../crisis/CrisisCard";
import { Typography } from "../ui/Typography";

/** The crisis card, with the reason that it follows a PHQ-9 item 9 above 0. */
export function SelfHarmSupport() {
  const { t } = useTranslation("screeners");
  return (
    <>
      <Typography variant="prompt" role="heading">
        {t("support.title")}
      </Typography>
      <Typography tone="textStrong">{t("support.message")}</Typography>
      <CrisisCard />
    </>
  );
}
