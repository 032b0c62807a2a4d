import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";
import { Button } from "./Button";
import { CairnMark } from "./CairnMark";
import { Typography } from "./Typography";

const WAVE_PATHS = [
  "M0 50Q20 34 42 44T84 42T120 38V120H0Z",
  "M0 66Q24 76 48 64T92 64T120 62V120H0Z",
  "M0 86Q22 76 46 86T90 86T120 82V120H0Z",
];

function Drawing({ drawing, tone }) {
  const { colors } = useTheme();
  const getStoneStyle = (index) => ({ fill: colors[tone], opacity: 1 - index * 0.28 });
  return (
    <View
      className="mb-2 h-[120px] w-[120px] items-center justify-center overflow-hidden rounded-full"
      style={{ backgroundColor: tone ? colors[`${tone}Tint`] : colors.inset }}
    >
      {drawing === "waves" ? (
        <Svg aria-hidden width={120} height={120}>
          {WAVE_PATHS.map((path) => (
            <Path key={path} d={path} fill={colors[tone ?? "calm"]} opacity={0.3} />
          ))}
        </Svg>
      ) : (
        <CairnMark size={64} getStoneStyle={tone && getStoneStyle} />
      )}
    </View>
  );
}

/** A first-use or empty state. `drawing` is "stones" or "waves"; `tone` tints it. */
export function NoDataView({
  drawing = "stones",
  tone,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  return (
    <View className="items-center gap-3 py-6">
      <Drawing drawing={drawing} tone={tone} />
      <Typography variant="prompt" role="heading" className="text-center">
        {title}
      </Typography>
      {message && <Typography className="px-2 text-center">{message}</Typography>}
      {children && <View className="gap-3 self-stretch pt-2">{children}</View>}
      {actionLabel && (
        <Button label={actionLabel} className="mt-3 self-stretch" onPress={onAction} />
      )}
    </View>
  );
}
