import { useTranslation } from "react-i18next";
import { RATING_INTERVAL_MINUTES } from "../../constants/exposures";
import { useFormatters } from "../../context/FormattersContext";
import { getLastActivityMinute } from "../../domain/exposures/session";
import { useExposureFinishForm } from "../../hooks/exposures/useExposureFinishForm";
import { goBack } from "../../hooks/goBack";
import { useBackHandler } from "../../hooks/useBackHandler";
import { toTimestamp } from "../../utils/times";
import { FormScreen } from "../tools/FormScreen";
import { LabelledText } from "../tools/LabelledText";
import { DeleteRow } from "../tools/RecordScreen";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FormField } from "../ui/FormField";
import { NumberStepper } from "../ui/NumberStepper";
import { RowGroup } from "../ui/RowGroup";
import { TextField } from "../ui/TextField";
import { Typography } from "../ui/Typography";
import { SudsField } from "./SudsSlider";

function EndTimeQuestion({ exposure, elapsedSeconds, finishForm, onResume }) {
  const { t } = useTranslation("exposures");
  const { formatDuration, formatTimestamp, formatTimestampTime } = useFormatters();
  return (
    <>
      <Typography variant="prompt" role="heading">
        {t("stale.question")}
      </Typography>
      <Typography>{t("stale.message", { start: formatTimestamp(exposure.startAt) })}</Typography>
      <RowGroup>
        <NumberStepper
          label={t("stale.duration")}
          hint={t("stale.endTime", { time: formatTimestampTime(toTimestamp(finishForm.endMs)) })}
          value={finishForm.endMinute}
          minimum={getLastActivityMinute(exposure)}
          maximum={Math.floor(elapsedSeconds / 60)}
          step={RATING_INTERVAL_MINUTES}
          formatValue={formatDuration}
          onChange={finishForm.setEndMinute}
        />
      </RowGroup>
      <Button variant="secondary" label={t("stale.resume")} onPress={onResume} />
    </>
  );
}

/** `session` is the result of useExposureSession. */
export function ExposureFinishView({
  exposure,
  session: { finishedAtMs, elapsedSeconds, resume },
}) {
  const { t } = useTranslation("exposures");
  const finishForm = useExposureFinishForm({ exposure, finishedAtMs });
  const { form } = finishForm;
  const isStale = finishedAtMs === null;
  useBackHandler(!isStale, resume);

  return (
    <FormScreen
      draftForm={finishForm}
      title={t("session.title")}
      submitLabel={t("finish.submit")}
      onBack={isStale ? goBack : resume}
    >
      {isStale ? (
        <EndTimeQuestion
          exposure={exposure}
          elapsedSeconds={elapsedSeconds}
          finishForm={finishForm}
          onResume={resume}
        />
      ) : (
        <Typography variant="prompt" role="heading">
          {t("finish.heading")}
        </Typography>
      )}
      <SudsField
        form={form}
        name="sudsAfter"
        label={t(isStale ? "stale.sudsLabel" : "session.sudsLabel")}
      />
      {exposure.prediction !== "" && (
        <Card>
          <LabelledText label={t("result.prediction")} text={exposure.prediction} />
        </Card>
      )}
      <FormField
        as={TextField}
        form={form}
        name="outcome"
        multiline
        label={t("finish.outcome")}
        hint={t("finish.outcomeHint")}
      />
      <DeleteRow label={t("delete.action")} onPress={finishForm.requestDiscard} />
    </FormScreen>
  );
}
