import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { REWARD_SUGGESTIONS } from "../../constants/rewardSuggestions";
import { useRewardForm } from "../../hooks/rewards/useRewardForm";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { DraftNotice } from "../ui/DraftNotice";
import { FormField } from "../ui/FormField";
import { Section } from "../ui/Section";
import { Sheet } from "../ui/Sheet";
import { TextField } from "../ui/TextField";

export function RewardSheet({ reward, onClose }) {
  const { t } = useTranslation("rewards");
  const { form, submit, applySuggestion, requestDelete, ...draft } = useRewardForm({
    reward,
    onClose,
  });
  return (
    <Sheet title={t(reward ? "form.editTitle" : "form.newTitle")} onClose={onClose}>
      <DraftNotice {...draft} />
      <FormField
        as={TextField}
        form={form}
        name="name"
        label={t("form.name")}
        requiredMessage={t("form.nameRequired")}
      />
      <FormField
        as={TextField}
        form={form}
        name="cost"
        inputMode="numeric"
        label={t("form.cost")}
        hint={t("form.costHint")}
      />
      <Button label={t("common:save")} onPress={submit} />
      {reward ? (
        <Button variant="danger" label={t("delete.action")} onPress={requestDelete} />
      ) : (
        <Section title={t("form.ideas")}>
          <View className="flex-row flex-wrap gap-2">
            {REWARD_SUGGESTIONS.map((suggestion) => (
              <Chip
                key={suggestion.id}
                className="grow"
                label={t(`suggestions.${suggestion.id}`)}
                onPress={() => applySuggestion(suggestion)}
              />
            ))}
          </View>
        </Section>
      )}
    </Sheet>
  );
}
