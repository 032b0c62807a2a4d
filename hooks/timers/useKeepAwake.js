import { useEffect, useId } from "react";
import { useServices } from "../../context/RuntimeContext";

export function useKeepAwake(isEnabled) {
  const { keepAwake } = useServices();
  const tag = useId();

  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.activate(tag);
    return () => {
      keepAwake.deactivate(tag);
    };
  }, [isEnabled, keepAwake, tag]);
}
