import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ContactFields } from "../../../components/relapse/ContactFields";
import { PlanListField } from "../../../components/relapse/PlanListField";
import { TIER_APPEARANCE } from "../../../components/relapse/tierAppearance";
import { StepFormScreen } from "../../../components/tools/StepFormScreen";
import { FormField } from "../../../components/ui/FormField";
import { Icon } from "../../../components/ui/Icon";
import { Typography } from "../../../components/ui/Typography";
import { PLAN_SECTIONS } from "../../../domain/relapse/plan";
import { useRelapsePlanForm } from "../../../hooks/relapse/useRelapsePlanForm";

export default function EditRelapsePlanScreen() {
  const { t } = useTranslation("relapse");
  const stepForm = useRelapsePlanForm();
  const { name, tier } = PLAN_SECTIONS[stepForm.stepIndex];
  const { icon, tone } = TIER_APPEARANCE[tier];
  const listSuggestions = () =>
    Object.values(t(`sections.${name}.suggestions`, { returnObjects: true }));

  return (
    <StepFormScreen
      stepForm={stepForm}
      title={t("tools:tiles.relapse.title")}
      preface={
        <View className="flex-row items-center gap-2">
          <Icon icon={icon} tone={tone} size={18} />
          <Typography variant="overline" tone={tone}>
            {t(`tiers.${tier}.name`)}
          </Typography>
        </View>
      }
      question={t(`sections.${name}.question`)}
    >
      {name === "contacts" ? (
        <>
          <Typography>{t("contacts.hint")}</Typography>
          <ContactFields form={stepForm.form} />
        </>
      ) : (
        <FormField
          as={PlanListField}
          form={stepForm.form}
          name={name}
          suggestions={listSuggestions()}
        />
      )}
    </StepFormScreen>
  );
}
