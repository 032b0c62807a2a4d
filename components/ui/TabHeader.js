import { View } from "react-native";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Typography } from "./Typography";

/** The large title of a tab. `children` are its buttons, which wrap below when space is short. */
export function TabHeader({ title, subtitle, children }) {
  const isCompact = useIsCompactLayout();
  const subtitleText = subtitle && <Typography>{subtitle}</Typography>;
  return (
    <View>
      <View className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-2 pt-1">
        <View className="shrink">
          <Typography variant="title" role="heading">
            {title}
          </Typography>
          {!isCompact && subtitleText}
        </View>
        {children && <View className="shrink flex-row items-center gap-2">{children}</View>}
      </View>
      {isCompact && subtitleText}
    </View>
  );
}
