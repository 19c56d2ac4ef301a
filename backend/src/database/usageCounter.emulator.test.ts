import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";

import { consumeUsage, readUsage, refundUsage } from "./usageCounter";

const { firestore } = getEmulatorAdmin();

function createCounter() {
  return { key: `scans:${randomUUID()}`, period: "2027-01-11" };
}

it("allows exactly 10 of 20 simultaneous uses at a limit of 10", async () => {
  const counter = createCounter();

  const results = await Promise.all(
    Array.from({ length: 20 }, () => consumeUsage(firestore, counter, 10)),
  );

  expect(results.filter(({ isAllowed }) => isAllowed)).toHaveLength(10);
});

it("starts from zero in the next period", async () => {
  const counter = createCounter();
  await consumeUsage(firestore, counter, 1);

  const result = await consumeUsage(firestore, { ...counter, period: "2027-01-12" }, 1);

  expect(result).toEqual({ isAllowed: true, remainingCount: 0 });
});

it("refunds a use, and never below zero", async () => {
  const counter = createCounter();
  await consumeUsage(firestore, counter, 1);

  await refundUsage(firestore, counter);
  await refundUsage(firestore, counter);

  expect(await readUsage(firestore, counter)).toBe(0);
});
