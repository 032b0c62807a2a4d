import { useLocalSearchParams } from "expo-router";
import { LessonReader } from "../../../components/lessons/LessonReader";
import { MissingRecordScreen } from "../../../components/ui/MissingRecordScreen";
import { isLessonId } from "../../../domain/lessons/lessonOrder";

export default function LessonScreen() {
  const { id } = useLocalSearchParams();
  return isLessonId(id) ? <LessonReader key={id} lessonId={id} /> : <MissingRecordScreen />;
}
