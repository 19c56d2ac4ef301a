// Builds what ships, without a native SDK, and fails if it holds anything that it should not.
import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join, resolve } from "node:path";

import { execa } from "execa";

const APP_DIRECTORY = "apps/mobile";
const EXPORT_DIRECTORY = resolve(".cache/export");
const MAX_BYTECODE_BYTES = 10_000_000;
const DEV_OR_TEST_SOURCE = /^(?:\.\.\/|\/)*(?:dev|test)\/|\.test\.tsx?$/;

const runInApp = execa({
  cwd: APP_DIRECTORY,
  stdio: "inherit",
  preferLocal: true,
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});

function assertOnlyProductionSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, "utf8"));
  const hasExpectedPathFormat = sources.some((source) =>
    /^(?:\.\.\/|\/)*packages\/shared\//.test(source),
  );
  assert(hasExpectedPathFormat, `${sourceMapPath} lists no source under packages/shared`);
  assert.deepEqual(
    sources.filter((source) => DEV_OR_TEST_SOURCE.test(source)),
    [],
  );
}

function checkBytecode(platform: string): void {
  const directory = join(EXPORT_DIRECTORY, "_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  assert(fileName, `${directory} has no Hermes bytecode`);

  const bytecodePath = join(directory, fileName);
  const { size } = statSync(bytecodePath);
  assert(
    size < MAX_BYTECODE_BYTES,
    `${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
  assertOnlyProductionSources(`${bytecodePath}.map`);
  console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB of bytecode, nothing from dev/ or test/`);
}

await runInApp`expo export -p android -p ios --source-maps --output-dir ${EXPORT_DIRECTORY}`;
["android", "ios"].forEach(checkBytecode);

await execa({ stdio: "inherit" })`npm run build --workspace backend`;
assertOnlyProductionSources("backend/dist/index.js.map");
