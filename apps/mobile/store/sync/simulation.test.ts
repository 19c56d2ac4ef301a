import { expect, it } from "vitest";

import { runSyncSimulation } from "@test/sync/runSyncSimulation";

const SEEDS = Array.from({ length: 25 }, (_, index) => index + 1);

it.each(SEEDS)("three devices converge under faults and lose no edit (seed %i)", async (seed) => {
  await expect(runSyncSimulation(seed)).resolves.toBeUndefined();
});
