export function ReflectionCard() {
  return null;
}
