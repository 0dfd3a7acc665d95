const expoConfig = require("eslint-config-expo/flat")
const { defineConfig, globalIgnores } = require("eslint/config")

// A directory of src/ may import from its own layer and from the layers after it.
const LAYERS = [["app"], ["components"], ["hooks", "providers"], ["services"], ["store"], ["lib"]]

const getSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`)

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: getSourcePaths(directories),
  from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: `Imports point one way: ${LAYERS.map((layer) => layer.join(", ")).join(" → ")}.`,
}))

const PAPER_COMPONENT_PATTERN = "/^(Paper.*|ActivityIndicator|Dialog|Menu|Modal|Portal|Switch)$/"

module.exports = defineConfig([
  globalIgnores([
    "**/.expo/",
    "**/dist/",
    "android/",
    "coverage/",
    "ios/",
    "playwright-report/",
    "screenshots/",
    "server/",
    "test-results/",
    "src/lib/api-schema.generated.ts",
  ]),
  expoConfig,
  {
    // Parsing dependencies for the import rules would take most of the run time.
    settings: { "import/ignore": ["node_modules"] },
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } },
  },
  {
    // Playwright fixtures destructure their first parameter and call a function named `use`.
    files: ["e2e/**"],
    rules: { "no-empty-pattern": "off", "react-hooks/rules-of-hooks": "off" },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            {
              target: ["./index.ts", "./src"],
              from: ["./bench", "./dev", "./e2e", "./simulation", "./test"],
            },
          ],
        },
      ],
      "no-restricted-imports": [
        "error",
        { name: "@expo/vector-icons", message: "This bundles every icon font. Use ui/icon." },
        { name: "@expo-google-fonts/inter", message: "This bundles every weight. Import one." },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXOpeningElement[name.name='Pressable'] > JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: "NativeWind discards a function `style` on a phone. Use `active:` classes.",
        },
        {
          selector: `JSXOpeningElement:matches([name.name=${PAPER_COMPONENT_PATTERN}], [name.object.name=${PAPER_COMPONENT_PATTERN}]) > JSXAttribute[name.name='className']`,
          message: "`className` on a Paper component differs between platforms. Use `style`.",
        },
        {
          selector: `ImportDeclaration[source.value='react-native-paper'] > ImportSpecifier[importKind='value'][imported.name=/^[A-Z][a-z]/][local.name!=${PAPER_COMPONENT_PATTERN}]`,
          message:
            "Import this component as `Paper<Name>`, so that the `className` rule covers it.",
        },
      ],
    },
  },
])
