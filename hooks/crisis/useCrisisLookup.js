import { useEffect } from "react";
import { OTHER_COUNTRY } from "../../constants/crisisLines";
import { useRuntime, useSelector } from "../../context/RuntimeContext";
import { updateSettings } from "../../store/settings";
import { useIsOnline } from "../useIsOnline";

// The card already shows the cached and bundled lines, so a failed lookup needs no message.
function ignoreError() {}

// Before the settings have loaded, the user's choice is unknown.
function selectIsLookupAllowed({ loadStatus, settings }) {
  return loadStatus === "ready" && settings.isCrisisLookupEnabled;
}

/** Requests the line of `country` and stores a valid reply in settings.cachedCrisis. */
export function useCrisisLookup(country) {
  const { services, store } = useRuntime();
  const { crisisSource } = services;
  const isOnline = useIsOnline();
  const isAllowed = useSelector(selectIsLookupAllowed);
  const shouldRequest =
    crisisSource.isConfigured && isOnline && isAllowed && country !== OTHER_COUNTRY;

  useEffect(() => {
    if (!shouldRequest) return undefined;
    let isCancelled = false;
    crisisSource.get(country).then((record) => {
      if (isCancelled) return;
      updateSettings(store, { cachedCrisis: { ...record, fetchedAt: store.getTimestamp() } });
    }, ignoreError);
    return () => {
      isCancelled = true;
    };
  }, [country, crisisSource, shouldRequest, store]);
}
