import { useTranslation } from "react-i18next";
import { HabitFields } from "../../../components/habits/HabitFields";
import { TemplateButton } from "../../../components/habits/TemplateButton";
import { LessonLink } from "../../../components/lessons/LessonLink";
import { Button } from "../../../components/ui/Button";
import { DraftNotice } from "../../../components/ui/DraftNotice";
import { ScreenLayout } from "../../../components/ui/ScreenLayout";
import { StackHeader } from "../../../components/ui/StackHeader";
import { useNewHabitForm } from "../../../hooks/habits/useHabitEditor";

export default function NewHabitScreen() {
  const { t } = useTranslation("habits");
  const { form, submit, ...draft } = useNewHabitForm();
  return (
    <ScreenLayout
      header={<StackHeader isClosable title={t("editor.newTitle")} />}
      footer={<Button label={t("editor.save")} onPress={submit} />}
    >
      <DraftNotice {...draft} />
      <TemplateButton onSelect={(values) => form.reset(values)} />
      <HabitFields form={form} />
      <LessonLink lessonId="microHabits" />
    </ScreenLayout>
  );
}
