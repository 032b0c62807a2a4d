/**
 * The ordered steps of each focus area. A step is a lesson id or a key of TOOL_STEP_ROUTES.
 * No step asks for a first habit, because Today's empty state already does.
 */
export const STEP_IDS_BY_FOCUS_AREA = {
  anxiety: ["anxietyCycle", "firstGAD7", "suds", "buildLadder", "firstExposure"],
  ocd: ["erp", "firstAnalysis", "suds", "buildLadder", "firstExposure"],
  depression: ["activation", "firstPHQ9", "automaticThoughts", "firstThoughtRecord"],
  adhd: ["microHabits", "setReminder", "identity"],
  insomnia: ["sleep", "keepSleepDiary", "viewSleepWindow"],
  pain: ["pacing", "firstPacingEntry"],
  eating: ["regularEating", "firstMealEntry"],
  cravings: ["urgeSurfing", "firstUrgeSession", "relapse", "writeRelapsePlan"],
  trackerStress: ["identity", "microHabits"],
};

/** The steps of a user who chose no focus area. */
export const DEFAULT_STEP_IDS = ["microHabits", "cbt", "screeners"];

export const TOOL_STEP_ROUTES = {
  firstGAD7: "/screeners",
  firstPHQ9: "/screeners",
  retakeGAD7: "/screeners",
  retakePHQ9: "/screeners",
  firstThoughtRecord: "/thoughts/new",
  firstAnalysis: "/analyses",
  buildLadder: "/exposures",
  firstExposure: "/exposures",
  setReminder: "/settings",
  keepSleepDiary: "/sleep/new",
  viewSleepWindow: "/track?diary=sleep",
  firstPacingEntry: "/pacing/new",
  firstMealEntry: "/meals/new",
  firstUrgeSession: "/urges",
  writeRelapsePlan: "/relapse",
};
