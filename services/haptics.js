import * as Haptics from "expo-haptics";

// A haptic is never the only cue, so a device that cannot play one is not an error.
function ignoreError() {}

export const haptics = {
  playSelection: () => Haptics.selectionAsync().catch(ignoreError),
  playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError),
  playSuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
};
