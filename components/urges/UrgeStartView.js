import { router } from "expo-router";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { ExerciseStartLayout } from "../calming/ExerciseStartLayout";
import { LessonLink } from "../lessons/LessonLink";
import { CARD_SURFACE_CLASS } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { RowGroup } from "../ui/RowGroup";
import { UrgeRatingCard } from "./UrgeRatingCard";
import { WaveScene } from "./WaveScene";

const ILLUSTRATION_HEIGHT_SHARE = 0.18;
const ILLUSTRATION_ELAPSED_MS = 45_000;

/** `hasUnratedSession` offers the closing screen of a session that ended long ago. */
export function UrgeStartView({ hasUnratedSession, onStart }) {
  const { t } = useTranslation("urges");
  const { height } = useWindowDimensions();
  const [urgeStart, setUrgeStart] = useState(null);

  return (
    <ExerciseStartLayout
      namespace="urges"
      illustration={
        <View className={`self-stretch overflow-hidden ${CARD_SURFACE_CLASS}`}>
          <WaveScene
            height={height * ILLUSTRATION_HEIGHT_SHARE}
            stillAtMs={ILLUSTRATION_ELAPSED_MS}
          />
        </View>
      }
      caution={t("start.safety")}
      onStart={() => onStart(urgeStart)}
    >
      {hasUnratedSession && (
        <Notice
          message={t("start.lastSessionSaved")}
          actionLabel={t("start.addRating")}
          onAction={() => router.navigate("/urges/session")}
        />
      )}
      <UrgeRatingCard label={t("rating.start")} value={urgeStart} onChange={setUrgeStart} />
      <RowGroup>
        <ListRow
          icon={ChartNoAxesColumn}
          title={t("history.title")}
          subtitle={t("history.hint")}
          onPress={() => router.navigate("/urges/history")}
        />
      </RowGroup>
      <LessonLink lessonId="urgeSurfing" />
    </ExerciseStartLayout>
  );
}
