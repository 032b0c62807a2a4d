import { router } from "expo-router";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Snowflake from "lucide-react-native/icons/snowflake";
import { useTranslation } from "react-i18next";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

export function TodayShortcuts() {
  const { t } = useTranslation("habits");
  return (
    <RowGroup>
      <ListRow
        icon={Snowflake}
        title={t("grace:title")}
        subtitle={t("grace:hint")}
        onPress={() => router.navigate("/grace")}
      />
      <ListRow
        icon={ArrowUpDown}
        title={t("manage.title")}
        subtitle={t("manage.hint")}
        onPress={() => router.navigate("/habits/manage")}
      />
    </RowGroup>
  );
}
