import Square from "lucide-react-native/icons/square";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePlaybackStatusText } from "../../hooks/sounds/usePlaybackStatusText";
import { useSoundPlayback } from "../../hooks/sounds/useSoundPlayback";
import { PauseButton } from "../calming/PauseButton";
import { IconButton } from "../ui/IconButton";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";

const TEXT_CLASS = "grow basis-32 justify-center gap-0.5";

/** What is playing, with pause and stop. `onPress` makes the text a button. */
export function PlaybackBar({ onPress }) {
  const { t } = useTranslation("sounds");
  const playback = useSoundPlayback();
  const statusText = usePlaybackStatusText(playback);
  const names = playback.activeSoundIds.map((id) => t(`names.${id}`)).join(" · ");
  const text = (
    <>
      <Typography variant="control">{names}</Typography>
      <Typography variant="detail" tone="textBody">
        {statusText}
      </Typography>
    </>
  );

  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Touchable aria-label={`${names}, ${statusText}`} className={TEXT_CLASS} onPress={onPress}>
          {text}
        </Touchable>
      ) : (
        <View className={TEXT_CLASS}>{text}</View>
      )}
      <PauseButton isIconOnly isPaused={playback.isPaused} onPress={playback.togglePause} />
      <IconButton icon={Square} label={t("stopAll")} onPress={playback.stopAll} />
    </View>
  );
}
