import { router, Stack } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";
import { ANSWER_VALUES } from "../../domain/screeners/schemas";
import { useScreenerForm } from "../../hooks/screeners/useScreenerForm";
import { RadioCards } from "../tools/RadioCards";
import { StepFormScreen } from "../tools/StepFormScreen";
import { FormField } from "../ui/FormField";
import { Notice } from "../ui/Notice";
import { Typography } from "../ui/Typography";

export function ScreenerFormView({ type, result }) {
  const { t } = useTranslation("screeners");
  const { stepForm, isCrisisCardDue } = useScreenerForm({ type, result });
  const question = t(`published.${type}.items.${stepForm.stepIndex + 1}`);
  const options = ANSWER_VALUES.map((value) => ({ value, title: t(`published.answers.${value}`) }));

  return (
    <StepFormScreen
      stepForm={stepForm}
      title={t(`names.${type}`)}
      preface={<Typography>{t(`published.${type}.instruction`)}</Typography>}
      question={question}
      submitLabel={t("form.submit")}
    >
      {/* The iOS back swipe would leave without the crisis card. */}
      <Stack.Screen options={{ gestureEnabled: !isCrisisCardDue }} />
      <FormField
        as={RadioCards}
        form={stepForm.form}
        name={stepForm.stepName}
        label={question}
        options={options}
      />
      {isCrisisCardDue && (
        <Notice
          tone="danger"
          icon={LifeBuoy}
          message={t("form.support")}
          actionLabel={t("common:getHelpNow")}
          onAction={() => router.navigate("/crisis")}
        />
      )}
    </StepFormScreen>
  );
}
