import tokens from "./tokens.json";

const FONT_FAMILY_BY_WEIGHT = {
  400: "Inter_400Regular",
  500: "Inter_500Medium",
  600: "Inter_600SemiBold",
  700: "Inter_700Bold",
};

/** Returns `hexColor` (#RRGGBB) with an alpha channel for `opacity` (0 to 1). */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, "0")}`;
}

function createPalette(colors) {
  const tints = Object.entries(colors).map(([name, color]) => [
    `${name}Tint`,
    applyOpacity(color, tokens.tintOpacity),
  ]);
  return { ...colors, ...Object.fromEntries(tints) };
}

/** Colours by scheme. Every token `name` also has a translucent `nameTint`. */
export const PALETTES = {
  dark: createPalette(tokens.colors.dark),
  light: createPalette(tokens.colors.light),
};

export function getFontFamily(weight) {
  return FONT_FAMILY_BY_WEIGHT[weight];
}

export const TEXT_STYLES = Object.fromEntries(
  Object.entries(tokens.text).map(([variant, { size, lineHeight, weight }]) => [
    variant,
    { fontSize: size, lineHeight, fontFamily: getFontFamily(weight) },
  ]),
);

export const { radius: RADIUS, pageInset: PAGE_INSET, durationMs: DURATION_MS } = tokens;
