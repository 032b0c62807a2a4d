import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";

export function RecordHeader({ title, editPath }) {
  const { t } = useTranslation();
  return (
    <StackHeader title={title}>
      <IconButton icon={Pencil} label={t("edit")} onPress={() => router.navigate(editPath)} />
    </StackHeader>
  );
}

export function DeleteRow({ label, onPress }) {
  return (
    <RowGroup className="pt-3">
      <ListRow icon={Trash} tone="danger" title={label} onPress={onPress} />
    </RowGroup>
  );
}

/** A saved record, with Edit in the header and Delete at the end. */
export function RecordScreen({ title, editPath, deleteLabel, onDelete, children }) {
  return (
    <ScreenLayout header={<RecordHeader title={title} editPath={editPath} />}>
      {children}
      <DeleteRow label={deleteLabel} onPress={onDelete} />
    </ScreenLayout>
  );
}
