import { router } from "expo-router";
import { View } from "react-native";
import { useSoundPlayback } from "../../hooks/sounds/useSoundPlayback";
import { PlaybackBar } from "./PlaybackBar";

export function NowPlayingCard() {
  const { activeSoundIds } = useSoundPlayback();
  if (activeSoundIds.length === 0) return null;
  return (
    <View className="rounded-card bg-calmTint py-2 pl-4 pr-2">
      <PlaybackBar onPress={() => router.navigate("/sounds")} />
    </View>
  );
}
