import { readdirSync } from "node:fs";

import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import tseslint from "typescript-eslint";

const MOBILE = "./apps/mobile";
const SHIPPED_FILES = ["{apps,backend,packages}/**/*.{ts,tsx}"];
const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

/** Returns a zone that forbids the mobile directory `target` from importing `sources`. */
function forbidImports(target, sources) {
  return { target: `${MOBILE}/${target}`, from: sources.map((source) => `${MOBILE}/${source}`) };
}

const featureNames = readdirSync(new URL(`${MOBILE}/features`, import.meta.url));
const featureIndexFiles = featureNames.map((name) => `./${name}/index.ts`);

const importZones = [
  { target: ["./apps", "./backend", "./packages"], from: ["./dev", "./test"] },
  { target: "./packages", from: ["./apps", "./backend"] },
  { target: "./backend", from: "./apps" },
  { target: "./apps", from: "./backend" },
  forbidImports("features", ["app"]),
  forbidImports("components", ["app", "features", "store"]),
  forbidImports("store", ["app", "features", "components"]),
  forbidImports("services", ["app", "features", "components", "store"]),
  { ...forbidImports("app", ["features"]), except: featureIndexFiles },
  ...featureNames.map((name) => ({
    ...forbidImports(`features/${name}`, ["features"]),
    except: [`./${name}`, ...featureIndexFiles],
    message: "Import another feature through its index.ts.",
  })),
];

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", ".cache", "apps/mobile/{android,ios}", "test-results"]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/resolver-next": [createTypeScriptImportResolver({ project: "tsconfig.json" })],
    },
    rules: {
      curly: "error",
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import-x/no-duplicates": "error",
    },
  },
  // Expo loads these files as CommonJS.
  {
    files: ["apps/mobile/plugins/*.js", "dev/mobile/metro.config.js"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["{apps,dev}/mobile/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": ["error", { zones: importZones }],
      "no-console": ["error", { allow: ["warn", "error"] }],
      "no-restricted-globals": ["error", "__DEV__", "window", "document"],
    },
  },
  {
    files: ["packages/shared/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: [{ regex: "^(react|expo|firebase)" }] }],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.object.name='Date'][callee.property.name='now']",
          message: "@paytide/shared has no clock: take `today` or `now` as a parameter.",
        },
      ],
    },
  },
);
