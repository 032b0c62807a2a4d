import { useTranslation } from "react-i18next";
import { LessonLink } from "../lessons/LessonLink";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { NoDataView } from "../ui/NoDataView";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";
import { LabelledText } from "./LabelledText";

/** What a tool is for, with an example. It reads `intro.*` from the tool's `namespace`. */
export function ToolIntro({ namespace, lessonId, children }) {
  const { t } = useTranslation(namespace);
  return (
    <NoDataView tone="therapy" title={t("intro.title")} message={t("intro.message")}>
      <Card>
        <LabelledText label={t("tools:example")} text={t("intro.example")} />
      </Card>
      {children}
      <LessonLink lessonId={lessonId} />
    </NoDataView>
  );
}

/** The first-use state of a tool. */
export function ToolIntroScreen({ namespace, lessonId, actionLabel, onAction, children }) {
  const { t } = useTranslation("tools");
  return (
    <ScreenLayout
      header={<StackHeader title={t(`tiles.${namespace}.title`)} />}
      footer={<Button label={actionLabel} onPress={onAction} />}
    >
      <ToolIntro namespace={namespace} lessonId={lessonId}>
        {children}
      </ToolIntro>
    </ScreenLayout>
  );
}
