import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CustomPromptSheet } from "../../../components/reflections/CustomPromptSheet";
import { ReflectionSheet } from "../../../components/reflections/ReflectionSheet";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Chip } from "../../../components/ui/Chip";
import { NoDataView } from "../../../components/ui/NoDataView";
import { ScreenLayout } from "../../../components/ui/ScreenLayout";
import { StackHeader } from "../../../components/ui/StackHeader";
import { Typography } from "../../../components/ui/Typography";
import { useRecords } from "../../../hooks/useRecords";

export default function CustomPromptsScreen() {
  const { t } = useTranslation("reflections");
  const prompts = useRecords("customPrompts");
  const [editorProps, setEditorProps] = useState(null);
  const [answeredPrompt, setAnsweredPrompt] = useState(null);

  return (
    <ScreenLayout
      isCentered={prompts.length === 0}
      header={<StackHeader title={t("custom.title")} />}
      footer={<Button label={t("custom.add")} onPress={() => setEditorProps({})} />}
    >
      {prompts.length === 0 ? (
        <NoDataView tone="therapy" title={t("custom.emptyTitle")} message={t("custom.message")} />
      ) : (
        <Typography>{t("custom.message")}</Typography>
      )}
      {prompts.map((prompt) => (
        <Card key={prompt.id} title={prompt.text}>
          <View className="flex-row flex-wrap gap-2">
            <Chip
              className="grow"
              label={t("custom.answer")}
              aria-label={[t("custom.answer"), prompt.text].join(", ")}
              onPress={() => setAnsweredPrompt(prompt)}
            />
            <Chip
              className="grow"
              label={t("common:edit")}
              aria-label={[t("common:edit"), prompt.text].join(", ")}
              onPress={() => setEditorProps({ prompt })}
            />
          </View>
        </Card>
      ))}
      {editorProps && <CustomPromptSheet {...editorProps} onClose={() => setEditorProps(null)} />}
      {answeredPrompt && (
        <ReflectionSheet initialPrompt={answeredPrompt} onClose={() => setAnsweredPrompt(null)} />
      )}
    </ScreenLayout>
  );
}
