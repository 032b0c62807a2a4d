const tokens = require("./design/tokens.json");
const { version } = require("./package.json");

const { dark, light } = tokens.colors;

const APP_NAME = "Cairnwell";
const APP_ID = "app.cairnwell";
// Both stores require a higher number for each upload.
const BUILD_NUMBER = 1;
const LANGUAGES = ["en", "es", "fr", "de", "pt"];
const INTER_STYLES = ["400Regular", "500Medium", "600SemiBold", "700Bold"];

// Libraries and the project template declare these for features that the app does not use.
const BLOCKED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
];

function readWidgetDescription(language) {
  return require(`./locales/${language}/widget.json`).description;
}

function createNativeStrings(language) {
  return {
    ios: { CFBundleDisplayName: APP_NAME },
    android: { widget_habits_description: readWidgetDescription(language) },
  };
}

const habitsWidget = {
  name: "Habits",
  label: APP_NAME,
  description: readWidgetDescription("en"),
  previewImage: "./assets/images/widget-preview.png",
  minWidth: "180dp",
  minHeight: "110dp",
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  // The shortest period that Android allows. It moves the widget to a new day with the app closed.
  updatePeriodMillis: 30 * 60 * 1000,
};

module.exports = {
  name: APP_NAME,
  slug: "cairnwell",
  scheme: "cairnwell",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, createNativeStrings(language)]),
  ),
  ios: { bundleIdentifier: APP_ID, buildNumber: String(BUILD_NUMBER) },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: dark.canvas,
    },
  },
  plugins: [
    "./plugins/withoutUnusedIosCapabilities",
    "./plugins/withoutAndroidBackup",
    // An import of the largest backup (50 MB) is written beside the data that it replaces.
    ["./plugins/withStorageLimit", { sizeMb: 512 }],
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
    [
      "expo-audio",
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-font",
      {
        // The widget can use only fonts that are embedded in the Android project.
        android: {
          fonts: INTER_STYLES.map(
            (style) => `@expo-google-fonts/inter/${style}/Inter_${style}.ttf`,
          ),
        },
      },
    ],
    ["expo-localization", { supportedLocales: LANGUAGES }],
    [
      "expo-notifications",
      { icon: "./assets/images/notification-icon.png", color: light.progress },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["react-native-android-widget", { widgets: [habitsWidget] }],
  ],
  extra: { crisisLookupUrl: process.env.CRISIS_LOOKUP_URL },
};
