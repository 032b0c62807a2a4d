export const HABIT_ICON_NAMES = [
  "sprout",
  "footprints",
  "book",
  "message",
  "wind",
  "moon",
  "sun",
  "water",
  "pen",
  "heart",
  "stretch",
  "meal",
  "checklist",
  "timer",
  "home",
  "waves",
  "music",
  "mountain",
  "bike",
  "shower",
];

/** Palette token names. */
export const HABIT_COLORS = ["progress", "calm", "therapy", "warning", "bronze", "silver"];
