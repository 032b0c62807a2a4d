const tokens = require("./design/tokens.json");
const { version } = require("./package.json");

const { dark, light } = tokens.colors;

module.exports = {
  name: "Cairnwell",
  slug: "cairnwell",
  scheme: "cairnwell",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: { bundleIdentifier: "app.cairnwell" },
  android: {
    package: "app.cairnwell",
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: dark.canvas,
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash.png",
        imageWidth: 200,
        backgroundColor: light.canvas,
        dark: { backgroundColor: dark.canvas },
      },
    ],
  ],
  extra: { crisisLookupUrl: process.env.CRISIS_LOOKUP_URL },
};
