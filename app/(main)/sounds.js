import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { PlaybackBar } from "../../components/sounds/PlaybackBar";
import { SoundCard } from "../../components/sounds/SoundCard";
import { Notice } from "../../components/ui/Notice";
import { ScreenLayout } from "../../components/ui/ScreenLayout";
import { Section } from "../../components/ui/Section";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { StackHeader } from "../../components/ui/StackHeader";
import { Typography } from "../../components/ui/Typography";
import { SLEEP_TIMER_MINUTES, SOUND_IDS } from "../../domain/sounds/playback";
import { useSettingControl } from "../../hooks/settings/useSettingControl";
import { useSoundPlayback } from "../../hooks/sounds/useSoundPlayback";

export default function SoundsScreen() {
  const { t } = useTranslation("sounds");
  const { activeSoundIds, hasFailed, toggleSound } = useSoundPlayback();
  const { value: volumes, onChange: setVolumes } = useSettingControl("soundVolumes");
  const sleepTimerControl = useSettingControl("sleepTimerMinutes");
  const sleepTimerOptions = [
    { value: null, label: t("common:off") },
    ...SLEEP_TIMER_MINUTES.map((minutes) => ({
      value: minutes,
      label: t("common:units.minutes", { minutes }),
    })),
  ];

  return (
    <ScreenLayout
      header={<StackHeader title={t("title")} />}
      footer={activeSoundIds.length > 0 && <PlaybackBar />}
    >
      <Typography className="text-center">{t("intro")}</Typography>
      {hasFailed && <Notice tone="warning" icon={Info} message={t("playbackFailed")} />}
      {SOUND_IDS.map((soundId) => (
        <SoundCard
          key={soundId}
          soundId={soundId}
          isActive={activeSoundIds.includes(soundId)}
          volume={volumes[soundId]}
          onToggle={() => toggleSound(soundId)}
          onVolumeChange={(volume) => setVolumes({ ...volumes, [soundId]: volume })}
        />
      ))}
      <Section title={t("sleepTimer.title")} footnote={t("sleepTimer.hint")}>
        <SegmentedControl
          {...sleepTimerControl}
          label={t("sleepTimer.title")}
          options={sleepTimerOptions}
        />
      </Section>
    </ScreenLayout>
  );
}
