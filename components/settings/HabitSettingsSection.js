import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Snowflake from "lucide-react-native/icons/snowflake";
import { useTranslation } from "react-i18next";
import { useSelector } from "../../context/RuntimeContext";
import { selectActiveFreeze } from "../../store/grace";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

export function HabitSettingsSection() {
  const { t } = useTranslation("settings");
  const activeFreeze = useSelector(selectActiveFreeze);
  return (
    <Section title={t("habits:title")}>
      <RowGroup>
        <ListRow
          icon={Snowflake}
          title={t("grace:title")}
          value={t(activeFreeze ? "common:on" : "common:off")}
          onPress={() => router.navigate("/grace")}
        />
        <ListRow
          icon={Archive}
          title={t("habits:manage.title")}
          subtitle={t("habits:manage.hint")}
          onPress={() => router.navigate("/habits/manage")}
        />
      </RowGroup>
    </Section>
  );
}
