export function createHapticsStandIn() {
  const playedHaptics = [];
  return {
    playedHaptics,
    playSelection: () => playedHaptics.push("selection"),
    playImpact: () => playedHaptics.push("impact"),
    playSuccess: () => playedHaptics.push("success"),
  };
}
