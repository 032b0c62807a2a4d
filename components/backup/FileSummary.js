import { View } from "react-native";
import { IconTile } from "../ui/IconTile";
import { Typography } from "../ui/Typography";

/** The heading of a screen about one picked file. */
export function FileSummary({ icon, tone, title, fileName }) {
  return (
    <View className="gap-2 py-2">
      <IconTile icon={icon} tone={tone} />
      <Typography variant="prompt" role="heading" className="pt-1">
        {title}
      </Typography>
      {fileName && <Typography variant="detail">{fileName}</Typography>}
    </View>
  );
}
