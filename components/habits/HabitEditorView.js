import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useHabitEditor } from "../../hooks/habits/useHabitEditor";
import { Button } from "../ui/Button";
import { DraftNotice } from "../ui/DraftNotice";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";
import { HabitFields } from "./HabitFields";

export function HabitEditorView({ habit }) {
  const { t } = useTranslation("habits");
  const { form, submit, archive, restore, requestDelete, ...draft } = useHabitEditor(habit);
  return (
    <ScreenLayout
      header={<StackHeader isClosable title={t("editor.editTitle")} />}
      footer={<Button label={t("editor.save")} onPress={submit} />}
    >
      <DraftNotice {...draft} />
      <HabitFields form={form} />
      <RowGroup>
        {habit.archived ? (
          <ListRow icon={ArchiveRestore} title={t("archive.restore")} onPress={restore} />
        ) : (
          <ListRow
            icon={Archive}
            title={t("archive.action")}
            subtitle={t("archive.hint")}
            onPress={archive}
          />
        )}
        <ListRow icon={Trash} tone="danger" title={t("delete.action")} onPress={requestDelete} />
      </RowGroup>
    </ScreenLayout>
  );
}
