export function LessonLink() {
  return null;
}
