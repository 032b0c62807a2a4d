import { router } from "expo-router";
import Signal from "lucide-react-native/icons/signal";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useStore } from "../../context/RuntimeContext";
import { useRecordDeletion } from "../../hooks/tools/useRecordDeletion";
import { useRecord } from "../../hooks/useRecords";
import { addTriggerToLadder } from "../../store/analyses";
import { RecordScreen } from "../tools/RecordScreen";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Typography } from "../ui/Typography";
import { CycleDiagram } from "./CycleDiagram";

function LadderAction({ analysis }) {
  const { t } = useTranslation("analyses");
  const store = useStore();
  const item = useRecord("ladderItems", analysis.ladderItemId);
  if (!item) {
    return (
      <Button
        icon={Signal}
        label={t("ladder.add")}
        onPress={() => addTriggerToLadder(store, analysis.id)}
      />
    );
  }
  return (
    <Notice
      tone="therapy"
      icon={Signal}
      title={t("ladder.added")}
      message={t("exposures:item.anticipated", { suds: item.anticipatedSuds })}
      actionLabel={t("ladder.adjust")}
      onAction={() => router.navigate(`/exposures/ladder/${item.id}/edit`)}
    />
  );
}

export function AnalysisView({ analysis }) {
  const { t } = useTranslation("analyses");
  const { formatTimestamp } = useFormatters();
  const deletion = useRecordDeletion({
    namespace: "analyses",
    collectionName: "functionalAnalyses",
    record: analysis,
  });
  return (
    <RecordScreen
      {...deletion}
      title={t("tools:tiles.analyses.title")}
      editPath={`/analyses/${analysis.id}/edit`}
    >
      <Typography variant="detail" className="text-center">
        {formatTimestamp(analysis.at)}
      </Typography>
      <CycleDiagram analysis={analysis} />
      <Typography className="py-1">{t("cycleSummary")}</Typography>
      <LadderAction analysis={analysis} />
      <Typography variant="detail">{t("exposures:safety")}</Typography>
    </RecordScreen>
  );
}
