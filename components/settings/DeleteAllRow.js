import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

export function DeleteAllRow() {
  const { t } = useTranslation("settings");
  return (
    <RowGroup className="pt-3">
      <ListRow
        icon={Trash}
        tone="danger"
        title={t("deleteAll.title")}
        onPress={() => router.navigate("/settings/delete")}
      />
    </RowGroup>
  );
}
