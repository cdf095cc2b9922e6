import eslint from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const SUBPATH_ONLY_PACKAGES = ["lucide-react-native", "date-fns", "@expo-google-fonts/geist"];

export default defineConfig(
  globalIgnores([
    "**/{.cache,.expo,dist}/",
    "apps/mobile/{android,ios}/",
    "apps/mobile/src/api/generated/",
    "{playwright-report,screenshots,server,test-results}/",
  ]),
  { linterOptions: { reportUnusedDisableDirectives: "error" } },
  eslint.configs.recommended,
  {
    files: ["**/*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: true, process: true } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [tseslint.configs.recommendedTypeChecked, tseslint.configs.stylisticTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-deprecated": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unnecessary-condition": [
        "error",
        { allowConstantLoopConditions: true },
      ],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_" }],
    },
  },
  {
    files: ["{apps/mobile,dev/preview}/**/*.{ts,tsx}"],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ["apps/mobile/src/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: SUBPATH_ONLY_PACKAGES.map((name) => ({
            name,
            allowTypeImports: true,
            message: "Import by subpath: Metro bundles every module that the package root exports.",
          })),
          patterns: [
            {
              group: ["**/dev/**", "@daycatch/preview", "react-native-web"],
              message: "The app must not depend on development tooling.",
            },
          ],
        },
      ],
    },
  },
);
