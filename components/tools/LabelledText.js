import { View } from "react-native";
import { Typography } from "../ui/Typography";

export function LabelledText({ label, text, labelTone }) {
  return (
    <View accessible className="gap-1">
      <Typography variant="overline" tone={labelTone}>
        {label}
      </Typography>
      <Typography tone="textStrong">{text}</Typography>
    </View>
  );
}
