import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { useEffect } from "react";
import { useRuntime, useSelector } from "../../context/RuntimeContext";
import { MS_PER_MINUTE } from "../../utils/dates";

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

function useTodayRollover(store) {
  useEffect(() => {
    let timeoutId;
    function refreshEachMinute() {
      store.refreshToday();
      timeoutId = setTimeout(refreshEachMinute, MS_PER_MINUTE - (store.getNowMs() % MS_PER_MINUTE));
    }
    refreshEachMinute();
    return () => clearTimeout(timeoutId);
  }, [store]);
}

/** Starts the runtime and returns the store's loadStatus, which is "loading" until fonts load too. */
export function useAppStartup() {
  const { start, store, services } = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const storeStatus = useSelector((state) => state.loadStatus);
  const loadStatus = areFontsLoaded || fontError ? storeStatus : "loading";

  useEffect(() => {
    start();
  }, [start]);

  useEffect(() => {
    if (loadStatus !== "loading") services.systemUi.hideSplash();
  }, [loadStatus, services]);

  useTodayRollover(store);
  return loadStatus;
}
