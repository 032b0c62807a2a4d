import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { LessonLink } from "../lessons/LessonLink";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { NoDataView } from "../ui/NoDataView";
import { ListScreenLayout } from "../ui/ScreenLayout";
import { TabHeader } from "../ui/TabHeader";

/**
 * One diary of the Track tab. `diary` names its route directory and its string namespace.
 * `children` is the summary above the list, and other props go to ListScreenLayout.
 */
export function DiaryLayout({ diary, diaryPicker, lessonId, isEmpty, children, ...listProps }) {
  const { t } = useTranslation(diary);
  const isCompact = useIsCompactLayout();
  const openNewForm = () => router.navigate(`/${diary}/new`);
  return (
    <ListScreenLayout
      isTab
      listFooter={
        lessonId && (
          <View className="pt-3">
            <LessonLink lessonId={lessonId} />
          </View>
        )
      }
      {...listProps}
    >
      <TabHeader title={t("common:tabs.track")}>
        {isCompact ? (
          <IconButton icon={Plus} label={t("add")} onPress={openNewForm} />
        ) : (
          <Button isPill variant="outline" icon={Plus} label={t("add")} onPress={openNewForm} />
        )}
      </TabHeader>
      {diaryPicker}
      {isEmpty ? (
        <NoDataView
          drawing={diary === "sleep" ? "waves" : "stones"}
          tone="therapy"
          title={t("empty.title")}
          message={t("empty.message")}
          actionLabel={t("empty.action")}
          onAction={openNewForm}
        />
      ) : (
        children
      )}
    </ListScreenLayout>
  );
}
