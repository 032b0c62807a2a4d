import { useWindowDimensions, View } from "react-native";
import { useServices } from "../../context/RuntimeContext";
import { useTheme } from "../../context/ThemeContext";
import { PAGE_INSET } from "../../design/theme";
import { useWidgetContent } from "../../hooks/widget/useWidgetContent";
import { HabitsWidget } from "../../widgets/HabitsWidget";

const BACKDROP_PADDING = 16;
const MAX_PREVIEW_WIDTH = 340;
const PREVIEW_HEIGHT = 196;

/** A picture of the home-screen widget as it is now. Its buttons do nothing. */
export function WidgetPreviewCard() {
  const { Preview } = useServices().widget;
  const { colorScheme } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const content = useWidgetContent();
  const width = Math.floor(windowWidth) - 2 * (PAGE_INSET + BACKDROP_PADDING);

  return (
    <View
      aria-hidden
      className="pointer-events-none items-center rounded-card bg-inset"
      style={{ paddingVertical: BACKDROP_PADDING }}
    >
      <Preview
        width={Math.min(width, MAX_PREVIEW_WIDTH)}
        height={PREVIEW_HEIGHT}
        renderWidget={(size) => (
          <HabitsWidget content={content} colorScheme={colorScheme} size={{ ...size, fontScale }} />
        )}
      />
    </View>
  );
}
