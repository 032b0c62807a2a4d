/**
 * Every lesson, in reading order. Its text is under the same id in lessonTexts.json.
 * `toolRoute` is where its button leads.
 */
export const LESSONS = {
  cbt: { topic: "thinking", toolRoute: "/thoughts/new" },
  automaticThoughts: { topic: "thinking", toolRoute: "/thoughts/new" },
  distortions: { topic: "thinking", toolRoute: "/thoughts/new" },
  reframing: { topic: "thinking", toolRoute: "/thoughts/new" },
  activation: { topic: "habits", toolRoute: "/habits/new" },
  microHabits: { topic: "habits", toolRoute: "/habits/new" },
  identity: { topic: "habits", toolRoute: "/habits/manage" },
  anxietyCycle: { topic: "anxiety", toolRoute: "/exposures" },
  panic: { topic: "anxiety", toolRoute: "/grounding" },
  breathing: { topic: "anxiety", toolRoute: "/breathing" },
  suds: { topic: "anxiety", toolRoute: "/exposures" },
  erp: { topic: "anxiety", toolRoute: "/exposures" },
  urgeSurfing: { topic: "body", toolRoute: "/urges" },
  sleep: { topic: "body", toolRoute: "/track?diary=sleep" },
  regularEating: { topic: "body", toolRoute: "/track?diary=meals" },
  pacing: { topic: "body", toolRoute: "/track?diary=pacing" },
  screeners: { topic: "stayingWell", toolRoute: "/screeners" },
  relapse: { topic: "stayingWell", toolRoute: "/relapse" },
};

export const LESSON_IDS = Object.keys(LESSONS);

/** The lessons that the list shows first for each focus area, in order. */
export const LESSON_IDS_BY_FOCUS_AREA = {
  anxiety: ["anxietyCycle", "panic", "breathing", "suds"],
  ocd: ["erp", "anxietyCycle", "suds"],
  depression: ["activation", "automaticThoughts", "distortions", "reframing"],
  adhd: ["microHabits", "identity"],
  insomnia: ["sleep", "breathing"],
  pain: ["pacing", "breathing"],
  eating: ["regularEating", "identity"],
  cravings: ["urgeSurfing", "relapse"],
  trackerStress: ["identity", "microHabits"],
};
