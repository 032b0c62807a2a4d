const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const globals = require("globals");

// A directory imports only from its own row and the rows below it.
const LAYERS = [
  ["dev"],
  ["services", "runtime"],
  ["app"],
  ["components"],
  ["hooks"],
  ["context", "notifications", "widgets", "dataTransfer"],
  ["store"],
  ["storage"],
  ["domain"],
  ["constants", "design", "locales", "utils"],
];
const APP_FILES = [
  "index.js",
  ...LAYERS.slice(1)
    .flat()
    .map((directory) => `${directory}/**/*.js`),
];
const LAYER_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  { target: "runtime", from: "services" },
  { target: "index.js", from: "dev" },
];

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...["RelativeTimeFormat", "ListFormat", "DisplayNames"].map((property) => ({
    object: "Intl",
    property,
  })),
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

const RESTRICTED_SYNTAX = [
  {
    selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
    message: "nativewind drops a style function on a phone; use active: classes.",
  },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: "App code has no browser branch; hand in a stand-in from dev/.",
  },
];

const RESTRICTED_IMPORTS = [
  { name: "lucide-react-native", message: "Import lucide-react-native/icons/<name>." },
  { name: "react-native-calendars", message: "Import react-native-calendars/src/calendar." },
  { name: "react-native", importNames: ["Alert"], message: "Use useFeedback." },
];

const TEXT_ATTRIBUTES = [
  "aria-label",
  "label",
  "title",
  "subtitle",
  "message",
  "hint",
  "placeholder",
  "summary",
  ".*Label",
];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/"] },
  expoConfig,
  {
    rules: {
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "no-nested-ternary": "error",
      "prefer-const": "error",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }],
    },
  },
  {
    files: APP_FILES,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          // A camelCase word is a token name, such as a tone.
          words: { exclude: ["[0-9!-/:-@[-`{-~]+", "[a-z]+([A-Z][a-z]+)+"] },
          "jsx-attributes": { include: TEXT_ATTRIBUTES },
          callees: { exclude: ["t", "format\\w+"] },
        },
      ],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: LAYER_ZONES }],
      "no-restricted-globals": [
        "error",
        "__DEV__",
        "crypto",
        "window",
        "document",
        "structuredClone",
      ],
      "no-restricted-imports": ["error", { paths: RESTRICTED_IMPORTS }],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-syntax": ["error", ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ["domain/**/*.js"],
    rules: { "no-restricted-imports": ["error", { patterns: [{ regex: "^(react|expo)" }] }] },
  },
  {
    files: ["**/*.config.js", "{scripts,plugins,e2e,__tests__}/**/*.{js,mjs}"],
    languageOptions: { globals: globals.node },
  },
  { files: ["__tests__/**/*.js"], languageOptions: { globals: globals.jest } },
]);
