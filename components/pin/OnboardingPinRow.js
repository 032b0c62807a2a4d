export { PinSettingsRows as OnboardingPinRow } from "./PinSettingsRows";
