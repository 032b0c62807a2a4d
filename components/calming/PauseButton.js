import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";

export function PauseButton({ isPaused, isIconOnly = false, onPress, className }) {
  const { t } = useTranslation();
  const buttonProps = {
    icon: isPaused ? Play : Pause,
    label: t(isPaused ? "resume" : "pause"),
    onPress: () => onPress(),
  };
  if (isIconOnly) return <IconButton {...buttonProps} />;
  return (
    <Button {...buttonProps} variant={isPaused ? "primary" : "outline"} className={className} />
  );
}
