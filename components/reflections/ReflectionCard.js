import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Feather from "lucide-react-native/icons/feather";
import NotebookText from "lucide-react-native/icons/notebook-text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReflectionCard } from "../../hooks/reflections/useReflectionCard";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { CARD_SURFACE_CLASS } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";
import { ReflectionSheet } from "./ReflectionSheet";

/** Today's prompt. The answer is not shown, because Today is often open in front of others. */
export function ReflectionCard() {
  const { t } = useTranslation("reflections");
  const isCompact = useIsCompactLayout();
  const { reflection, promptText, sheetProps, openSheet, closeSheet } = useReflectionCard();
  const title = t(reflection ? "saved" : "today");

  return (
    <View className={`flex-row items-center pr-1 ${CARD_SURFACE_CLASS}`}>
      <Touchable
        aria-label={[title, promptText].join(", ")}
        className="flex-1 flex-row items-center gap-3 py-3.5 pl-4"
        onPress={openSheet}
      >
        {!isCompact && <Icon icon={reflection ? CircleCheck : Feather} tone="therapy" />}
        <View className="flex-1 gap-0.5">
          <Typography variant="overline">{title}</Typography>
          <Typography tone="textStrong" numberOfLines={6}>
            {promptText}
          </Typography>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        tone="textSubtle"
        icon={NotebookText}
        label={t("openList")}
        onPress={() => router.navigate("/reflections")}
      />
      {sheetProps && <ReflectionSheet {...sheetProps} onClose={closeSheet} />}
    </View>
  );
}
