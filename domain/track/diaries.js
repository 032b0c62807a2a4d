export const DIARIES = ["sleep", "meals", "medications", "pacing"];

const DIARY_BY_FOCUS_AREA = { insomnia: "sleep", eating: "meals", pain: "pacing" };

/** Returns the diary of the first of `focusAreas` that has one, or the sleep diary. */
export function getDefaultDiary(focusAreas) {
  return focusAreas.map((focusArea) => DIARY_BY_FOCUS_AREA[focusArea]).find(Boolean) ?? "sleep";
}
