const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

/** Directories of src/ that have no framework dependency. Each may import only those after it. */
const PURE_LAYERS = [
  "persistence",
  "starters",
  "entitlement",
  "export",
  "editor",
  "scene",
  "checks",
  "routing",
  "project",
  "symbols",
  "text",
  "geometry",
];
const FRAMEWORK_LAYERS = ["screens", "components", "hooks", "store", "services"];
const FRAMEWORK_PACKAGES = "^(react|expo|@expo|@react-native|zustand|nativewind|lucide)";

const PRODUCTION_FILES = ["index.ts", "register-app.tsx", "{app,src,modules}/**/*.{ts,tsx}"];
const TEST_FILES = ["**/*.test.{ts,tsx}", "{test,e2e}/**/*.{ts,tsx}"];

const HERMES_MESSAGE = "Hermes does not implement this built-in.";
const NETWORK_MESSAGE = "The app makes no network requests.";

/** NativeWind either drops these classes on a phone, or remounts a view that gains one after its first render. */
const UNSUPPORTED_CLASS_PATTERN =
  /(^|[ :])-?(grid|block|inline|fixed|sticky|space|divide|whitespace|truncate|shadow|ring|transition|animate|translate|scale|rotate)($|[ -])/;

function restrictImports(patterns) {
  return [
    "error",
    {
      paths: [
        { name: "lucide-react-native", allowTypeImports: true, message: "Import lucide-react-native/icons/<name>." },
        { name: "react-native", importNames: ["Alert", "Modal"], message: "Use ModalDialog or ModalSheet." },
      ],
      patterns: [{ regex: "^node:", message: "Node modules do not exist on a phone." }, ...patterns],
    },
  ];
}

function createPureLayerConfig(layer, index) {
  const upperLayers = [...FRAMEWORK_LAYERS, ...PURE_LAYERS.slice(0, index)];
  return {
    files: [`src/${layer}/**/*.ts`],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": restrictImports([
        { regex: FRAMEWORK_PACKAGES, message: `src/${layer} has no framework dependency.` },
        { regex: `^(@/|(\\.\\./)+)(${upperLayers.join("|")})/`, message: `src/${layer} imports only lower layers.` },
      ]),
    },
  };
}

module.exports = defineConfig([
  globalIgnores(["**/.expo", "dist", "dev/dist-web", "ios", "android", "out", "test-results", "**/expo-env.d.ts"]),
  expoConfig,
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    // The compiler reports these errors, and the rules parse every imported package.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
    settings: { "import/resolver": { typescript: true } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [{ target: ".", from: ["./dev", "./test", "./e2e", "./scripts"] }] },
      ],
      "no-restricted-imports": restrictImports([]),
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "The entry point passes in the services that differ in development." },
        ...["crypto", "Temporal", "Iterator", "Buffer"].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...["fetch", "XMLHttpRequest", "WebSocket", "EventSource"].map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { property: "toArray" },
          { property: "formatToParts" },
          { property: "throwIfAborted" },
          { object: "Object", property: "groupBy" },
          { object: "Map", property: "groupBy" },
          { object: "Array", property: "fromAsync" },
          { object: "Uint8Array", property: "fromBase64" },
          { object: "Intl", property: "PluralRules" },
          { object: "Intl", property: "RelativeTimeFormat" },
          { object: "Intl", property: "ListFormat" },
          { object: "Intl", property: "Segmenter" },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
        ...["fetch", "sendBeacon", "downloadFileAsync"].map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
          message: "Hermes does not implement iterator helper methods.",
        },
        {
          selector: "JSXAttribute[name.name='aria-modal']",
          message: "React Native's View ignores aria-modal. Use accessibilityViewIsModal.",
        },
        {
          selector:
            "JSXOpeningElement:matches([name.object.name='Animated'], [name.name=/^(FlashList|BottomSheet|Svg)/]) > JSXAttribute[name.name=/[cC]lassName$/]",
          message: "NativeWind does not register this component. Use style.",
        },
        {
          selector: `JSXAttribute[name.name=/[cC]lassName$/] :matches(JSXAttribute > Literal, ConditionalExpression > Literal, TemplateElement):matches([value=${UNSUPPORTED_CLASS_PATTERN}], [value.raw=${UNSUPPORTED_CLASS_PATTERN}])`,
          message: "This class behaves differently on a phone. Use style.",
        },
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: "Production code has no web branch; dev/index.ts passes in the browser services.",
        },
      ],
    },
  },
  PURE_LAYERS.map(createPureLayerConfig),
]);
