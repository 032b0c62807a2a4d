import { View } from "react-native";
import { Typography } from "./Typography";

/** Groups `children` under a small capital label. */
export function Section({ title, footnote, children }) {
  return (
    <View className="gap-2 pt-2">
      <Typography variant="overline" role="heading">
        {title}
      </Typography>
      {children}
      {footnote && <Typography variant="detail">{footnote}</Typography>}
    </View>
  );
}
