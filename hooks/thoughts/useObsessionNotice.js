import { useEffect, useState } from "react";
import { useStore } from "../../context/RuntimeContext";
import { updateSettings } from "../../store/settings";

/** Returns true for the one mount that shows the notice to a user with OCD as a focus area. */
export function useObsessionNotice() {
  const store = useStore();
  const [isVisible] = useState(() => {
    const { focusAreas, hasSeenObsessionNotice } = store.getState().settings;
    return focusAreas.includes("ocd") && !hasSeenObsessionNotice;
  });

  useEffect(() => {
    if (isVisible) updateSettings(store, { hasSeenObsessionNotice: true });
  }, [isVisible, store]);

  return isVisible;
}
