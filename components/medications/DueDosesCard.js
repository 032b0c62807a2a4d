export function DueDosesCard() {
  return null;
}
