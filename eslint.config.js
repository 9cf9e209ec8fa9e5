const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const { readdirSync } = require("node:fs");

const ALLOWED_IMPORTS_BY_LAYER = {
  models: [],
  data: ["models"],
  domain: ["data", "models"],
  lib: ["data", "models"],
  api: ["domain", "lib", "data", "models"],
  database: ["domain", "lib", "data", "models"],
  native: ["domain", "lib", "data", "models"],
  store: ["database", "domain", "lib", "models"],
  components: ["lib", "models"],
  features: ["components", "store", "domain", "lib", "models"],
  app: ["features", "components", "store"],
};
const SHARED_FEATURES = ["deal-list", "viewer"];
const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];

const layerZones = Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedLayers]) => ({
  target: `src/${layer}`,
  from: "src",
  except: [layer, ...allowedLayers],
}));
const featureZones = readdirSync("src/features").map((feature) => ({
  target: `src/features/${feature}`,
  from: "src/features",
  except: [...new Set([feature, ...SHARED_FEATURES])],
}));
const toolingZone = { target: ["src", "index.tsx"], from: ["dev", "test", "bench", "scripts"] };

const missingInHermes = [
  { property: "toSorted" },
  { property: "throwIfAborted" },
  { object: "Object", property: "groupBy" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Segmenter" },
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "coverage", "uniwind-types.d.ts"]),
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "{@,@test}/**", group: "internal" }],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}", "index.tsx"],
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...featureZones, toolingZone] },
      ],
      "no-restricted-globals": ["error", "__DEV__"],
      "no-restricted-imports": ["error", "lodash", "heroui-native", "@expo/vector-icons"],
      "no-restricted-properties": ["error", ...missingInHermes],
    },
  },
  {
    files: ["index.tsx"],
    rules: { "@typescript-eslint/no-require-imports": ["error", { allow: ["camera-scanner$"] }] },
  },
]);
