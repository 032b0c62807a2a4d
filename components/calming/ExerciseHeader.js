import { useNavigation } from "expo-router";
import { useEffect } from "react";
import { useBackHandler } from "../../hooks/useBackHandler";
import { StackHeader } from "../ui/StackHeader";
import { CueToggleButton } from "./cueControls";

/** The header of a started exercise. Every way back calls `onClose`. `cue` adds its toggle. */
export function ExerciseHeader({ title, cue, onClose }) {
  const navigation = useNavigation();
  useBackHandler(true, onClose);

  // The iOS back swipe would leave without calling `onClose`.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <StackHeader isClosable title={title} onBack={onClose}>
      {cue && <CueToggleButton cue={cue} />}
    </StackHeader>
  );
}
