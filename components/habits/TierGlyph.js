import { useTheme } from "../../context/ThemeContext";
import { TIERS } from "../../domain/habits/tiers";
import { CairnMark } from "../ui/CairnMark";

/** One solid stone for Bronze, two for Silver and three for Gold, so colour is not the only cue. */
export function TierGlyph({ tier, size = 15 }) {
  const { colors } = useTheme();
  const getStoneStyle = (index) => ({
    fill: colors[tier],
    opacity: index <= TIERS.indexOf(tier) ? 1 : 0.2,
  });
  return <CairnMark size={size} getStoneStyle={getStoneStyle} />;
}
