import { useWindowDimensions } from "react-native";

const COMPACT_WIDTH = 350;

/** Returns true on a narrow phone or with large text, where rows must stack or wrap. */
export function useIsCompactLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
