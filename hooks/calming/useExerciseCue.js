import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useServices } from "../../context/RuntimeContext";
import { useSetting } from "../useSetting";
import { useExerciseHaptics } from "./useExerciseHaptics";

/**
 * Delivers `text` each time it changes: by voice if `isSpoken` and the voice is on, and otherwise
 * to a screen reader. A null `text` is silent.
 */
export function useExerciseCue(text, { isSpoken = false, hasHaptic = false } = {}) {
  const { language } = useTranslation().i18n;
  const { speech } = useServices();
  const haptics = useExerciseHaptics();
  const isVoiceUsed = useSetting("isVoiceEnabled") && isSpoken;
  const activeText = useIsFocused() ? text : null;
  const playHaptic = useEffectEvent(() => hasHaptic && haptics.playImpact());

  useEffect(() => {
    if (activeText) playHaptic();
  }, [activeText]);

  useEffect(() => {
    if (!activeText) return undefined;
    if (!isVoiceUsed) {
      AccessibilityInfo.announceForAccessibility(activeText);
      return undefined;
    }
    speech.speak(activeText, language);
    return () => {
      speech.stop();
    };
  }, [activeText, isVoiceUsed, language, speech]);
}
