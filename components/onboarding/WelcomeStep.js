import { router } from "expo-router";
import Languages from "lucide-react-native/icons/languages";
import Layers from "lucide-react-native/icons/layers";
import Lock from "lucide-react-native/icons/lock";
import Waves from "lucide-react-native/icons/waves-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLanguageChoice } from "../../hooks/settings/useLanguageChoice";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { CrisisIconButton } from "../crisis/CrisisIconButton";
import { StorageNotice } from "../shell/StorageNotice";
import { Button } from "../ui/Button";
import { CairnMark } from "../ui/CairnMark";
import { FeatureRow } from "../ui/FeatureRow";
import { OptionSheet } from "../ui/OptionSheet";
import { ScreenLayout } from "../ui/ScreenLayout";
import { Typography } from "../ui/Typography";

const FEATURES = [
  { name: "tiers", icon: Layers, tone: "bronze" },
  { name: "tools", icon: Waves, tone: "calm" },
  { name: "privacy", icon: Lock, tone: "progress" },
];

export function WelcomeStep({ onboarding }) {
  const { t } = useTranslation("onboarding");
  const languageChoice = useLanguageChoice();
  const isCompact = useIsCompactLayout();
  const [isLanguageOpen, setIsLanguageOpen] = useState(false);

  return (
    <ScreenLayout
      footer={
        <>
          <Button label={t("welcome.start")} onPress={() => onboarding.goToStep("focus")} />
          <Button
            variant="plain"
            label={t("welcome.restore")}
            onPress={() => router.navigate("/restore")}
          />
        </>
      }
    >
      <View className="flex-row items-center justify-between gap-2 pt-1">
        <Button
          isPill
          variant="outline"
          icon={Languages}
          label={t("settings:languageName")}
          aria-label={`${languageChoice.title}, ${t("settings:languageName")}`}
          onPress={() => setIsLanguageOpen(true)}
        />
        <CrisisIconButton />
      </View>
      <StorageNotice />
      <View className="grow justify-center gap-3 pt-4">
        <CairnMark size={isCompact ? 56 : 88} />
        <Typography variant="overline" className="pt-3">
          {t("common:appName")}
        </Typography>
        <Typography variant={isCompact ? "title" : "display"} role="heading">
          {t("welcome.title")}
        </Typography>
        <Typography>{t("welcome.message")}</Typography>
        <View className="gap-4 pt-5">
          {FEATURES.map(({ name, icon, tone }) => (
            <FeatureRow
              key={name}
              icon={icon}
              tone={tone}
              title={t(`welcome.${name}.title`)}
              message={t(`welcome.${name}.message`)}
            />
          ))}
        </View>
      </View>
      {isLanguageOpen && (
        <OptionSheet {...languageChoice} onClose={() => setIsLanguageOpen(false)} />
      )}
    </ScreenLayout>
  );
}
