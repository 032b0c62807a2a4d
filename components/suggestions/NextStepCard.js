export function NextStepCard() {
  return null;
}
