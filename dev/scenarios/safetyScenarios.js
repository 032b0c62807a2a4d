export const SAFETY_SCENARIOS = {};
