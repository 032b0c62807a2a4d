// A widget cannot render react-native-svg, so its graphics are SVG text built from the same data.
import { __iconNode as book } from "lucide-react-native/icons/book-open";
import { __iconNode as check } from "lucide-react-native/icons/check";
import { __iconNode as music } from "lucide-react-native/icons/eighth-notes";
import { __iconNode as footprints } from "lucide-react-native/icons/footprints";
import { __iconNode as water } from "lucide-react-native/icons/glass-water";
import { __iconNode as heart } from "lucide-react-native/icons/heart";
import { __iconNode as home } from "lucide-react-native/icons/house";
import { __iconNode as checklist } from "lucide-react-native/icons/list-checks";
import { __iconNode as message } from "lucide-react-native/icons/message-circle";
import { __iconNode as moon } from "lucide-react-native/icons/moon";
import { __iconNode as mountain } from "lucide-react-native/icons/mountain";
import { __iconNode as pen } from "lucide-react-native/icons/pen-line";
import { __iconNode as stretch } from "lucide-react-native/icons/person-arms-spread";
import { __iconNode as bike } from "lucide-react-native/icons/person-cycling";
import { __iconNode as shower } from "lucide-react-native/icons/shower-head";
import { __iconNode as snowflake } from "lucide-react-native/icons/snowflake";
import { __iconNode as sprout } from "lucide-react-native/icons/sprout";
import { __iconNode as sun } from "lucide-react-native/icons/sun";
import { __iconNode as timer } from "lucide-react-native/icons/timer";
import { __iconNode as meal } from "lucide-react-native/icons/utensils";
import { __iconNode as waves } from "lucide-react-native/icons/waves-horizontal";
import { __iconNode as wind } from "lucide-react-native/icons/wind";
import { CAIRN_STONES, CAIRN_VIEW_BOX_SIZE, getStoneTransform } from "../design/cairnMark";

const ICON_VIEW_BOX_SIZE = 24;

// Every name in HABIT_ICON_NAMES, plus the widget's own icons.
const ICON_NODES = {
  bike,
  book,
  check,
  checklist,
  footprints,
  heart,
  home,
  meal,
  message,
  moon,
  mountain,
  music,
  pen,
  shower,
  snowflake,
  sprout,
  stretch,
  sun,
  timer,
  water,
  waves,
  wind,
};

function createElement(tagName, attributes, children = []) {
  const attributeTexts = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
  return `<${tagName} ${attributeTexts.join(" ")}>${children.join("")}</${tagName}>`;
}

function createSvg(viewBoxSize, attributes, children) {
  const viewBox = `0 0 ${viewBoxSize} ${viewBoxSize}`;
  const xmlns = "http://www.w3.org/2000/svg";
  return createElement("svg", { xmlns, viewBox, ...attributes }, children);
}

export function createIconSvg(name, color) {
  const strokeAttributes = {
    fill: "none",
    stroke: color,
    "stroke-width": 2,
    "stroke-linecap": "round",
    "stroke-linejoin": "round",
  };
  const shapes = ICON_NODES[name].map(([tagName, { key, ...attributes }]) =>
    createElement(tagName, attributes),
  );
  return createSvg(ICON_VIEW_BOX_SIZE, strokeAttributes, shapes);
}

/** `getStoneStyle(tier)` returns the `fill` and `opacity` of each stone. */
export function createCairnSvg(getStoneStyle) {
  const stones = CAIRN_STONES.map((stone) => {
    const { x, y, width, height, radius, tier } = stone;
    const transform = getStoneTransform(stone);
    const attributes = { x, y, width, height, rx: radius, transform, ...getStoneStyle(tier) };
    return createElement("rect", attributes);
  });
  return createSvg(CAIRN_VIEW_BOX_SIZE, {}, stones);
}
