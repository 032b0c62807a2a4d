const tokens = require("./design/tokens.json");

const colorNames = Object.keys(tokens.colors.dark).flatMap((name) => [name, `${name}Tint`]);

module.exports = {
  content: { relative: true, files: ["./{app,components}/**/*.js"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    // ThemeRoot sets each variable for the active theme.
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--${name})`])),
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(tokens.radius).map(([name, radius]) => [name, `${radius}px`]),
      ),
      spacing: { page: `${tokens.pageInset}px`, touch: `${tokens.minTouchTarget}px` },
    },
  },
};
