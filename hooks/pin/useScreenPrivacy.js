import { useEffect } from "react";
import { useSelector, useServices } from "../../context/RuntimeContext";

function logError(error) {
  console.warn(error);
}

/** Follows the React root, not the runtime, because Android's flag belongs to one activity. */
export function useScreenPrivacy() {
  const { screenPrivacy } = useServices();
  const isPinEnabled = useSelector((state) => state.deviceSettings.isPinEnabled);

  useEffect(() => {
    if (!isPinEnabled) return undefined;
    screenPrivacy.enable().catch(logError);
    return () => {
      screenPrivacy.disable().catch(logError);
    };
  }, [isPinEnabled, screenPrivacy]);
}
