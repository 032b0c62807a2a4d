import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { DIARIES, getDefaultDiary } from "../../domain/track/diaries";
import { useSetting } from "../useSetting";

/** Follows the `diary` query parameter. The tab bar drops it, so the last valid value is kept. */
export function useSelectedDiary() {
  const requestedDiary = useLocalSearchParams().diary;
  const focusAreas = useSetting("focusAreas");
  const [diary, setDiary] = useState(getDefaultDiary(focusAreas));
  if (requestedDiary !== diary && DIARIES.includes(requestedDiary)) setDiary(requestedDiary);
  return { diary, selectDiary: (selectedDiary) => router.setParams({ diary: selectedDiary }) };
}
