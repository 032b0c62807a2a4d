import { useState } from "react";
import { useSelector, useStore } from "../../context/RuntimeContext";
import { resolveCountry } from "../../domain/crisis/crisisLines";
import { updateSettings } from "../../store/settings";
import { useSetting } from "../useSetting";

/** `chosenCountry` is null while the device's region decides `country`. */
export function useCrisisCountry() {
  const store = useStore();
  const savedCountry = useSetting("country");
  const regionCode = useSelector((state) => state.deviceLocale.regionCode);
  // The storage error screen cannot commit, so a choice made there stays in memory.
  const [unsavedChoice, setUnsavedChoice] = useState(null);
  const chosenCountry = unsavedChoice ? unsavedChoice.country : savedCountry;

  function chooseCountry(country) {
    if (store.getState().loadStatus === "ready") updateSettings(store, { country });
    else setUnsavedChoice({ country });
  }

  return { country: resolveCountry({ chosenCountry, regionCode }), chosenCountry, chooseCountry };
}
