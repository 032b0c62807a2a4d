import { View } from "react-native";
import { Typography } from "./Typography";

export const CARD_SURFACE_CLASS = "rounded-card border border-divider bg-card";

/** `detail` is a short figure or note beside the `title`. */
export function Card({ title, detail, className = "", children, ...viewProps }) {
  return (
    <View {...viewProps} className={`gap-3 p-4 ${CARD_SURFACE_CLASS} ${className}`}>
      {title && (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Typography variant="heading" role="heading" className="shrink">
            {title}
          </Typography>
          {detail && (
            <Typography variant="detail" className="shrink">
              {detail}
            </Typography>
          )}
        </View>
      )}
      {children}
    </View>
  );
}
