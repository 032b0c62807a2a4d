import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DISTORTIONS } from "../../domain/thoughts/schemas";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { QuotedText } from "../tools/QuotedText";
import { RadioCards } from "../tools/RadioCards";
import { TextAnswerField } from "../tools/TextAnswerField";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { FormField } from "../ui/FormField";
import { RatingSlider } from "../ui/RatingSlider";
import { TextField } from "../ui/TextField";
import { Typography } from "../ui/Typography";

const EMOTIONS = ["anxious", "sad", "angry", "ashamed", "guilty", "lonely"];

function EmotionNameField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation("thoughts");
  const chipClass = useIsCompactLayout() ? "min-w-[40%] grow" : "min-w-[31%] grow";
  const names = EMOTIONS.map((emotion) => t(`emotions.${emotion}`));
  return (
    <>
      <View role="radiogroup" aria-label={t("fields.emotion")} className="flex-row flex-wrap gap-2">
        {names.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={name === value}
            className={chipClass}
            onPress={() => onChange(name)}
          />
        ))}
      </View>
      <TextField {...fieldProps} value={value} onChange={onChange} />
    </>
  );
}

function IntensityCard({ form, name, label }) {
  const { t } = useTranslation("thoughts");
  return (
    <Card>
      <FormField
        as={RatingSlider}
        form={form}
        name={name}
        label={label}
        maximum={100}
        minimumLabel={t("intensity.minimum")}
        maximumLabel={t("intensity.maximum")}
        requiredMessage={t("tools:ratingRequired")}
      />
    </Card>
  );
}

function SituationStep({ form, question }) {
  const { t } = useTranslation("thoughts");
  return (
    <TextAnswerField
      form={form}
      name="situation"
      label={question}
      placeholder={t("steps.situation.placeholder")}
    />
  );
}

function ThoughtStep({ form, question }) {
  const { t } = useTranslation("thoughts");
  return (
    <>
      <QuotedText text={form.getValues("situation")} />
      <TextAnswerField
        autoFocus
        form={form}
        name="thought"
        label={question}
        placeholder={t("steps.thought.placeholder")}
      />
    </>
  );
}

function EmotionStep({ form }) {
  const { t } = useTranslation("thoughts");
  return (
    <>
      <FormField
        as={EmotionNameField}
        form={form}
        name="emotionName"
        label={t("steps.emotion.nameLabel")}
        requiredMessage={t("steps.emotion.required")}
      />
      <IntensityCard form={form} name="emotionBefore" label={t("steps.emotion.ratingLabel")} />
    </>
  );
}

function DistortionStep({ form, question }) {
  const { t } = useTranslation("thoughts");
  const options = DISTORTIONS.map((distortion) => ({
    value: distortion,
    title: t(`distortions.${distortion}.name`),
    description: t(`distortions.${distortion}.example`),
  }));
  return (
    <>
      <QuotedText text={form.getValues("thought")} />
      <FormField as={RadioCards} form={form} name="distortion" label={question} options={options} />
    </>
  );
}

function ReframeStep({ form, question }) {
  const { t } = useTranslation("thoughts");
  const { thought, distortion } = form.getValues();
  return (
    <>
      <QuotedText text={thought} />
      <Card>
        <Typography variant="overline">{t(`distortions.${distortion}.name`)}</Typography>
        <Typography tone="textStrong">{t(`distortions.${distortion}.firstQuestion`)}</Typography>
        <Typography tone="textStrong">{t(`distortions.${distortion}.secondQuestion`)}</Typography>
      </Card>
      <TextAnswerField
        form={form}
        name="reframe"
        label={question}
        placeholder={t("steps.reframe.placeholder")}
      />
    </>
  );
}

function SecondRatingStep({ form }) {
  const { reframe, emotionName } = form.getValues();
  return (
    <>
      <QuotedText text={reframe} />
      <IntensityCard form={form} name="emotionAfter" label={emotionName.trim()} />
    </>
  );
}

export const THOUGHT_STEP_COMPONENTS = {
  situation: SituationStep,
  thought: ThoughtStep,
  emotion: EmotionStep,
  distortion: DistortionStep,
  reframe: ReframeStep,
  secondRating: SecondRatingStep,
};
