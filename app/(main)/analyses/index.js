import { router } from "expo-router";
import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { LessonLink } from "../../../components/lessons/LessonLink";
import { ToolIntroScreen } from "../../../components/tools/ToolIntroScreen";
import { Button } from "../../../components/ui/Button";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { RowGroupItem } from "../../../components/ui/RowGroup";
import { ListScreenLayout } from "../../../components/ui/ScreenLayout";
import { Section } from "../../../components/ui/Section";
import { StackHeader } from "../../../components/ui/StackHeader";
import { useFormatters } from "../../../context/FormattersContext";
import { useNewestFirst } from "../../../hooks/tools/useNewestFirst";
import { useRecord } from "../../../hooks/useRecords";

const openForm = () => router.navigate("/analyses/new");

export default function AnalysisListScreen() {
  const { t } = useTranslation("analyses");
  const { formatTimestamp } = useFormatters();
  const analyses = useNewestFirst("functionalAnalyses");
  const draft = useRecord("drafts", "functionalAnalyses:new");
  const actionLabel = draft ? t("tools:continueDraft") : t("add");

  if (analyses.length === 0) {
    return (
      <ToolIntroScreen
        namespace="analyses"
        lessonId="anxietyCycle"
        actionLabel={actionLabel}
        onAction={openForm}
      />
    );
  }
  return (
    <ListScreenLayout
      header={<StackHeader title={t("tools:tiles.analyses.title")} />}
      footer={<Button label={actionLabel} onPress={openForm} />}
      data={analyses}
      renderItem={({ item: analysis, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === analyses.length - 1}>
          <ListRow
            leading={<IconTile icon={Repeat} tone="therapy" />}
            title={analysis.trigger}
            subtitle={formatTimestamp(analysis.at)}
            maxLineCount={2}
            onPress={() => router.navigate(`/analyses/${analysis.id}`)}
          />
        </RowGroupItem>
      )}
    >
      <LessonLink lessonId="anxietyCycle" />
      <Section title={t("common:history")} />
    </ListScreenLayout>
  );
}
