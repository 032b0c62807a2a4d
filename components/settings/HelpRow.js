import { router } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

export function HelpRow() {
  const { t } = useTranslation("settings");
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={LifeBuoy} tone="danger" />}
        title={t("common:getHelpNow")}
        subtitle={t("helpHint")}
        onPress={() => router.navigate("/crisis")}
      />
    </RowGroup>
  );
}
