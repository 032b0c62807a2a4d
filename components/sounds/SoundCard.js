import Slider from "@react-native-community/slider";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import Volume1 from "lucide-react-native/icons/volume-1";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { CARD_SURFACE_CLASS } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";
import { SOUND_TONES, SoundArtwork } from "./SoundArtwork";

function VolumeSlider({ label, volume, tone, onChange }) {
  const { colors } = useTheme();
  const percent = Math.round(volume * 100);
  return (
    <View className="-mt-2 flex-row items-center gap-2 px-4 pb-1">
      <Icon icon={Volume1} size={18} tone="textSubtle" />
      <Slider
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        tapToSeek
        value={percent}
        minimumValue={0}
        maximumValue={100}
        step={5}
        minimumTrackTintColor={colors[tone]}
        maximumTrackTintColor={colors.divider}
        thumbTintColor={colors.action}
        thumbSize={22}
        style={{ flex: 1, height: 48 }}
        onValueChange={(sliderValue) => onChange(Math.round(sliderValue) / 100)}
      />
      <Icon icon={Volume2} size={18} tone="textSubtle" />
    </View>
  );
}

/** One loop. The card switches it on and off, and shows its volume while it is on. */
export function SoundCard({ soundId, isActive, volume, onToggle, onVolumeChange }) {
  const { t } = useTranslation("sounds");
  const { colors } = useTheme();
  const tone = SOUND_TONES[soundId];
  const name = t(`names.${soundId}`);
  const description = t(`descriptions.${soundId}`);

  return (
    <View
      className={`overflow-hidden ${CARD_SURFACE_CLASS}`}
      style={{ borderColor: isActive ? colors[tone] : colors.divider }}
    >
      <Touchable
        role="switch"
        aria-checked={isActive}
        aria-label={`${name}, ${description}`}
        onPress={onToggle}
      >
        <SoundArtwork soundId={soundId} />
        <View className="flex-row items-center gap-3 px-4 py-3">
          <View className="flex-1 gap-0.5">
            <Typography variant="heading">{name}</Typography>
            <Typography variant="detail">{description}</Typography>
          </View>
          <View
            className={`h-11 w-11 items-center justify-center rounded-full ${isActive ? "bg-action" : "bg-inset"}`}
          >
            <Icon
              icon={isActive ? Square : Play}
              size={18}
              tone={isActive ? "onAction" : "textStrong"}
            />
          </View>
        </View>
      </Touchable>
      {isActive && (
        <VolumeSlider
          label={t("volume", { name })}
          volume={volume}
          tone={tone}
          onChange={onVolumeChange}
        />
      )}
    </View>
  );
}
