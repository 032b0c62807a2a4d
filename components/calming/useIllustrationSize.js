import { useWindowDimensions } from "react-native";
import { PAGE_INSET } from "../../design/theme";

const MAX_SIZE = 360;

/** Returns the side of a square illustration that takes at most `heightShare` of the window. */
export function useIllustrationSize(heightShare) {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(width - 2 * PAGE_INSET, height * heightShare, MAX_SIZE));
}
