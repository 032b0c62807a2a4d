import Vibrate from "lucide-react-native/icons/vibrate";
import VibrateOff from "lucide-react-native/icons/vibrate-off";
import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useTranslation } from "react-i18next";
import { useSettingControl } from "../../hooks/settings/useSettingControl";
import { IconButton } from "../ui/IconButton";
import { SwitchRow } from "../ui/SwitchRow";

const CUES = {
  voice: { settingName: "isVoiceEnabled", onIcon: Volume2, offIcon: VolumeX },
  haptics: { settingName: "isExerciseHapticsEnabled", onIcon: Vibrate, offIcon: VibrateOff },
};

function useCueControl(cue) {
  const { t } = useTranslation("calming");
  const { settingName, onIcon, offIcon } = CUES[cue];
  const { value: isOn, onChange } = useSettingControl(settingName);
  return { label: t(`cues.${cue}`), icon: isOn ? onIcon : offIcon, isOn, onChange };
}

/** A row of a RowGroup that switches `cue` ("voice" or "haptics"). */
export function CueSwitchRow({ cue }) {
  const { label, ...rowProps } = useCueControl(cue);
  return <SwitchRow title={label} {...rowProps} />;
}

/** The same switch as a header button. */
export function CueToggleButton({ cue }) {
  const { isOn, onChange, ...buttonProps } = useCueControl(cue);
  return (
    <IconButton
      {...buttonProps}
      role="switch"
      aria-checked={isOn}
      tone={isOn ? "textStrong" : "textSubtle"}
      onPress={() => onChange(!isOn)}
    />
  );
}
