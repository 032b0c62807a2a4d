export function OnboardingPinRow() {
  return null;
}
