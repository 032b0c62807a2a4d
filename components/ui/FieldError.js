import CircleAlert from "lucide-react-native/icons/circle-alert";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Typography } from "./Typography";

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} size={15} tone="danger" />
      <Typography variant="detail" tone="danger" className="flex-1">
        {message}
      </Typography>
    </View>
  );
}
