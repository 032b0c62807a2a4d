import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Typography } from "../ui/Typography";

const CHART_POINTS = [
  [17, 34],
  [28, 41],
  [39, 39],
  [52, 50],
];

function PagesDrawing() {
  const { colors } = useTheme();
  const pageStyle = { fill: colors.card, stroke: colors.controlBorder };
  const lineStyle = { stroke: colors.controlBorder, strokeWidth: 2, strokeLinecap: "round" };
  return (
    <Svg aria-hidden width={92} height={96}>
      <G transform="rotate(7 56 48)">
        <Rect x={28} y={8} width={58} height={80} rx={6} {...pageStyle} />
        <Path d="M66 22H77M66 32H77M66 42H77M66 52H77" {...lineStyle} />
      </G>
      <Rect x={6} y={8} width={58} height={80} rx={6} {...pageStyle} />
      <Path d="M16 20H38" {...lineStyle} stroke={colors.textStrong} strokeWidth={3} />
      <Path d={`M${CHART_POINTS.join("L")}`} fill="none" {...lineStyle} stroke={colors.therapy} />
      {CHART_POINTS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={2.5} fill={colors.therapy} />
      ))}
      <Path d="M16 62H54M16 69H46M16 76H50" {...lineStyle} />
    </Svg>
  );
}

export function ReportIntroduction() {
  const { t } = useTranslation("report");
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  return (
    <View
      className={`gap-3 rounded-card p-4 ${isCompact ? "" : "flex-row items-center"}`}
      style={{ backgroundColor: colors.therapyTint }}
    >
      <PagesDrawing />
      <View className={`gap-1 ${isCompact ? "" : "flex-1"}`}>
        <Typography variant="heading" role="heading">
          {t("heading")}
        </Typography>
        <Typography>{t("message")}</Typography>
      </View>
    </View>
  );
}
