import { router } from "expo-router";
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ReflectionListItem } from "../../../components/reflections/ReflectionListItem";
import { ReflectionSheet } from "../../../components/reflections/ReflectionSheet";
import { Button } from "../../../components/ui/Button";
import { ListRow } from "../../../components/ui/ListRow";
import { NoDataView } from "../../../components/ui/NoDataView";
import { RowGroup } from "../../../components/ui/RowGroup";
import { ListScreenLayout } from "../../../components/ui/ScreenLayout";
import { StackHeader } from "../../../components/ui/StackHeader";
import { useRecords } from "../../../hooks/useRecords";

export default function ReflectionsScreen() {
  const { t } = useTranslation("reflections");
  const reflections = useRecords("reflections");
  const newestFirst = useMemo(() => [...reflections].reverse(), [reflections]);
  const [sheetProps, setSheetProps] = useState(null);

  return (
    <>
      <ListScreenLayout
        header={<StackHeader title={t("title")} />}
        footer={<Button label={t("write")} onPress={() => setSheetProps({})} />}
        data={newestFirst}
        renderItem={({ item: reflection }) => (
          <ReflectionListItem
            reflection={reflection}
            onPress={() => setSheetProps({ reflection })}
          />
        )}
        ListEmptyComponent={
          <NoDataView tone="therapy" title={t("empty.title")} message={t("empty.message")} />
        }
      >
        <RowGroup>
          <ListRow
            icon={MessageCircleQuestionMark}
            title={t("custom.title")}
            subtitle={t("custom.hint")}
            onPress={() => router.navigate("/reflections/prompts")}
          />
        </RowGroup>
      </ListScreenLayout>
      {sheetProps && <ReflectionSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </>
  );
}
