import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

function resolveDirectory(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

const EMULATOR_TESTS = "**/*.emulator.test.ts";

export default defineConfig({
  resolve: {
    alias: {
      "@": resolveDirectory("apps/mobile"),
      "@dev": resolveDirectory("dev"),
      "@test": resolveDirectory("test"),
    },
  },
  test: {
    setupFiles: ["test/vitest/seedPropertyTests.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["**/*.test.ts"],
          exclude: ["**/node_modules/**", EMULATOR_TESTS],
        },
      },
      {
        extends: true,
        test: {
          name: "emulator",
          include: [EMULATOR_TESTS],
          fileParallelism: false,
          // The emulator can abort every one of several contending transactions.
          retry: process.env.CI ? 1 : 0,
        },
      },
    ],
  },
});
