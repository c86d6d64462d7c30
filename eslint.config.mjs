import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

const UNSHIPPED = ["dev", "test", "scripts"];

/** For each shipped directory, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  "index.ts": ["server", ...UNSHIPPED],
  app: ["hooks", "data", "platform", "domain", "server", ...UNSHIPPED],
  components: ["app", "server", ...UNSHIPPED],
  hooks: ["app", "components", "server", ...UNSHIPPED],
  data: ["app", "components", "hooks", "server", ...UNSHIPPED],
  platform: ["app", "components", "hooks", "data", "server", ...UNSHIPPED],
  constants: ["app", "components", "hooks", "data", "platform", "server", ...UNSHIPPED],
  domain: ["app", "components", "hooks", "data", "platform", "constants", "server", ...UNSHIPPED],
  server: ["app", "components", "hooks", "data", "platform", "constants", ...UNSHIPPED],
};

const importZones = Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from }));

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "test-results"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx,mts}"],
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // tsc checks these, and the rules parse every imported package to do the same.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/*.test.{ts,tsx}"],
    rules: { "import/no-restricted-paths": ["error", { zones: importZones }] },
  },
  {
    files: ["{app,components,hooks,data,platform,domain}/**/*.{ts,tsx}"],
    ignores: ["**/*.test.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "lucide-react-native",
              allowTypeImports: true,
              message:
                "Metro bundles every icon of the index. Import lucide-react-native/icons/<name>.",
            },
            {
              name: "date-fns",
              allowTypeImports: true,
              message: "Metro bundles every function of the index. Import date-fns/<name>.",
            },
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks toSorted. Sort a copy." },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
);
