import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { LessonLink } from "../../../components/lessons/LessonLink";
import { ThoughtListItem } from "../../../components/thoughts/ThoughtListItem";
import { ToolIntroScreen } from "../../../components/tools/ToolIntroScreen";
import { Button } from "../../../components/ui/Button";
import { NoDataView } from "../../../components/ui/NoDataView";
import { ListScreenLayout } from "../../../components/ui/ScreenLayout";
import { StackHeader } from "../../../components/ui/StackHeader";
import { TextField } from "../../../components/ui/TextField";
import { useThoughtList } from "../../../hooks/thoughts/useThoughtList";

const openForm = () => router.navigate("/thoughts/new");

export default function ThoughtListScreen() {
  const { t } = useTranslation("thoughts");
  const { hasRecords, hasDraft, matchingRecords, query, setQuery } = useThoughtList();
  const actionLabel = hasDraft ? t("tools:continueDraft") : t("list.add");

  if (!hasRecords) {
    return (
      <ToolIntroScreen
        namespace="thoughts"
        lessonId="automaticThoughts"
        actionLabel={actionLabel}
        onAction={openForm}
      />
    );
  }
  return (
    <ListScreenLayout
      header={<StackHeader title={t("tools:tiles.thoughts.title")} />}
      footer={query === "" && <Button label={actionLabel} onPress={openForm} />}
      data={matchingRecords}
      renderItem={({ item }) => <ThoughtListItem record={item} />}
      ListEmptyComponent={
        <NoDataView
          tone="therapy"
          title={t("list.noMatchTitle")}
          message={t("list.noMatchMessage")}
          actionLabel={t("list.clearSearch")}
          onAction={() => setQuery("")}
        />
      }
    >
      <TextField
        isLabelHidden
        label={t("list.search")}
        placeholder={t("list.searchPlaceholder")}
        returnKeyType="search"
        clearButtonMode="while-editing"
        autoCorrect={false}
        value={query}
        onChange={setQuery}
      />
      {query === "" && <LessonLink lessonId="reframing" />}
    </ListScreenLayout>
  );
}
