import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LessonLink } from "../lessons/LessonLink";
import { Button } from "../ui/Button";
import { NoDataView } from "../ui/NoDataView";
import { ListScreenLayout } from "../ui/ScreenLayout";
import { TabHeader } from "../ui/TabHeader";

/**
 * One diary of the Track tab. `diary` names its route directory and its string namespace.
 * `children` is the summary above the list, and other props go to ListScreenLayout.
 */
export function DiaryLayout({ diary, diaryPicker, lessonId, isEmpty, children, ...listProps }) {
  const { t } = useTranslation(diary);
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
        <Button isPill variant="outline" icon={Plus} label={t("add")} onPress={openNewForm} />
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
