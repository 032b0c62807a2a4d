import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CairnMark } from "../../../components/ui/CairnMark";
import { ListRow } from "../../../components/ui/ListRow";
import { RowGroup } from "../../../components/ui/RowGroup";
import { ScreenLayout } from "../../../components/ui/ScreenLayout";
import { Section } from "../../../components/ui/Section";
import { StackHeader } from "../../../components/ui/StackHeader";
import { Typography } from "../../../components/ui/Typography";
import { useServices } from "../../../context/RuntimeContext";

const CREDIT_NAMES = ["screeners", "typeface", "icons"];

export default function AboutScreen() {
  const { t } = useTranslation("settings");
  const { appInfo } = useServices();
  return (
    <ScreenLayout header={<StackHeader title={t("about.title")} />}>
      <View className="items-center gap-1 py-6">
        <CairnMark size={96} />
        <Typography variant="title" role="heading" className="pt-3">
          {t("common:appName")}
        </Typography>
        <Typography selectable variant="detail">
          {t("about.versionNumber", { version: appInfo.version })}
        </Typography>
        <Typography className="px-2 pt-3 text-center">{t("about.message")}</Typography>
      </View>
      <Section title={t("about.credits")}>
        <RowGroup>
          {CREDIT_NAMES.map((name) => (
            <ListRow
              key={name}
              title={t(`about.${name}.title`)}
              subtitle={t(`about.${name}.credit`)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScreenLayout>
  );
}
