import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Typography } from "../ui/Typography";
import { CountBar } from "./CountBar";

export function DistortionsCard({ distortions: { recordCount, mostFrequent }, dayCount }) {
  const { t } = useTranslation("insights");

  function renderDistortion({ distortion, count }) {
    const name = t(`thoughts:distortions.${distortion}.name`);
    return (
      <CountBar
        key={distortion}
        tone="therapy"
        label={name}
        count={count}
        maximumCount={mostFrequent[0].count}
        accessibleLabel={t("distortions.label", { name, count })}
      />
    );
  }

  return (
    <Card title={t("distortions.title")} detail={t(`period.${dayCount}`)}>
      {recordCount > 0 ? (
        <>
          {mostFrequent.map(renderDistortion)}
          <Typography variant="detail">
            {t("distortions.summary", { count: recordCount })}
          </Typography>
        </>
      ) : (
        <>
          <Typography>{t("distortions.empty")}</Typography>
          <Button
            variant="secondary"
            label={t("distortions.action")}
            onPress={() => router.navigate("/thoughts/new")}
          />
        </>
      )}
    </Card>
  );
}
