// `expo prebuild` only generates files, so it needs no platform SDK and no network.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { LANGUAGES } from "../../constants/languages";

const CONFIG_INPUTS = ["app.config.js", "package.json", "assets", "design", "locales", "plugins"];
const ANDROID_MAIN = "android/app/src/main";

let projectDirectory;
let manifest;
let infoPlist;

const readFile = (file) => fs.readFileSync(path.join(projectDirectory, file), "utf8");
const listFiles = (directory) => fs.readdirSync(path.join(projectDirectory, directory));
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match);

function readPlistArray(key) {
  const [items] = listMatches(infoPlist, new RegExp(`<key>${key}</key>(.*?)</array>`, "gs"));
  return listMatches(items, /<string>(.*?)<\/string>/g);
}

function listPermissions({ isRemoved }) {
  return listMatches(manifest, /(<uses-permission .*?\/>)/g)
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .map((element) => element.match(/android:name="(?:android\.permission\.)?(.*?)"/)[1])
    .sort();
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "cairnwell-prebuild-"));
  for (const input of CONFIG_INPUTS) {
    fs.cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  fs.symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
  manifest = readFile(`${ANDROID_MAIN}/AndroidManifest.xml`);
  infoPlist = readFile("ios/Cairnwell/Info.plist");
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe("the Android project", () => {
  test("has the application id", () => {
    expect(readFile("android/app/build.gradle")).toContain("applicationId 'app.cairnwell'");
  });

  test.each([
    'android:scheme="cairnwell"',
    'android:screenOrientation="portrait"',
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:resource="@drawable/notification_icon"',
    'android:foregroundServiceType="mediaPlayback"',
    'android:name=".widget.Habits"',
  ])("has %s in its manifest", (attribute) => {
    expect(manifest).toContain(attribute);
  });

  test("declares only permissions that are in use", () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  test("removes the unused permissions that libraries merge in", () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
    ]);
  });

  test.each(["cloud-backup", "device-transfer"])("excludes all data from %s", (section) => {
    const rules = readFile(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`);
    const [exclusions] = listMatches(rules, new RegExp(`<${section}>(.*)</${section}>`, "gs"));

    expect(listMatches(exclusions, /<exclude domain="(\w+)" path="\."/g)).toEqual([
      "root",
      "file",
      "database",
      "sharedpref",
      "external",
    ]);
  });

  test("raises the storage limit", () => {
    expect(readFile("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=512");
  });

  test("lists the app's languages", () => {
    const localeConfig = readFile(`${ANDROID_MAIN}/res/xml/locales_config.xml`);

    expect(listMatches(localeConfig, /android:name="(\w+)"/g)).toEqual(LANGUAGES);
  });

  test.each([
    ["res/mipmap-xxxhdpi", "ic_launcher_foreground.webp"],
    ["res/mipmap-xxxhdpi", "ic_launcher_monochrome.webp"],
    ["res/drawable-xxxhdpi", "notification_icon.png"],
    ["res/drawable", "habits_preview.png"],
    ["assets/fonts", "Inter_600SemiBold.ttf"],
  ])("has in %s the file %s", (directory, fileName) => {
    expect(listFiles(`${ANDROID_MAIN}/${directory}`)).toContain(fileName);
  });

  test("updates the widget every 30 minutes", () => {
    expect(readFile(`${ANDROID_MAIN}/res/xml/widgetprovider_habits.xml`)).toContain(
      'android:updatePeriodMillis="1800000"',
    );
  });

  test("translates the widget's description", () => {
    expect(readFile(`${ANDROID_MAIN}/res/values-b+es/strings.xml`)).toContain(
      '<string name="widget_habits_description">"Registra los hábitos de hoy con un toque."',
    );
  });
});

describe("the iOS project", () => {
  test("has the bundle identifier", () => {
    expect(readFile("ios/Cairnwell.xcodeproj/project.pbxproj")).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.cairnwell"?;/,
    );
  });

  test("has the scheme", () => {
    expect(readPlistArray("CFBundleURLSchemes")).toContain("cairnwell");
  });

  test("has the icon", () => {
    expect(listFiles("ios/Cairnwell/Images.xcassets/AppIcon.appiconset")).toContain(
      "App-Icon-1024x1024@1x.png",
    );
  });

  test("is portrait only", () => {
    expect(readPlistArray("UISupportedInterfaceOrientations")).toEqual([
      "UIInterfaceOrientationPortrait",
      "UIInterfaceOrientationPortraitUpsideDown",
    ]);
  });

  test("lists the app's languages", () => {
    expect(readPlistArray("CFBundleLocalizations")).toEqual(LANGUAGES);
  });

  test("runs in the background only for audio", () => {
    expect(readPlistArray("UIBackgroundModes")).toEqual(["audio"]);
  });

  test("has no push entitlement", () => {
    expect(readFile("ios/Cairnwell/Cairnwell.entitlements")).not.toContain("aps-environment");
  });

  // expo-dev-client's build phase removes this key from a release build.
  test("has no usage description except the development launcher's", () => {
    expect(listMatches(infoPlist, /<key>(\w+UsageDescription)</g)).toEqual([
      "NSLocalNetworkUsageDescription",
    ]);
  });

  test("keeps AsyncStorage's default exclusion from iCloud backup", () => {
    expect(infoPlist).not.toContain("RCTAsyncStorageExcludeFromBackup");
  });
});
