import { HOUR_MS } from "@paytide/shared";
import { expect, it } from "vitest";

import { createMemoryMediaStore, MemoryRemoteMedia } from "@dev/fakes/createMemoryMediaStore";
import { buildBudgetData, buildTransaction } from "@test/builders";
import { MemoryStorage } from "@test/fakes/MemoryStorage";

import { RemovalQueue } from "./RemovalQueue";

const PATH = "budgets/owner/media/receipt.jpg";
const WITH_RECEIPT = buildBudgetData({ transactions: [buildTransaction({ receiptPath: PATH })] });
const WITHOUT_RECEIPT = buildBudgetData();

function createDevice() {
  const storage = new MemoryStorage();
  const remote = new MemoryRemoteMedia();
  remote.files.set(PATH, Uint8Array.of(1));
  const createQueue = () => new RemovalQueue(storage, createMemoryMediaStore(remote), "removals:");
  return { remote, createQueue, queue: createQueue() };
}

async function deleteRecord(queue: RemovalQueue) {
  await queue.trackRecords(WITH_RECEIPT, 0);
  await queue.trackRecords(WITHOUT_RECEIPT, 0);
}

it("removes the file of a deleted record, after a restart too", async () => {
  const { queue, remote, createQueue } = createDevice();
  await deleteRecord(queue);

  await createQueue().removeDueFiles(HOUR_MS);

  expect(remote.files.has(PATH)).toBe(false);
});

it("keeps the file while Undo is possible", async () => {
  const { queue, remote } = createDevice();
  await deleteRecord(queue);

  await queue.removeDueFiles(10_000);

  expect(remote.files.has(PATH)).toBe(true);
});

it("keeps the file of a restored record", async () => {
  const { queue, remote } = createDevice();
  await deleteRecord(queue);
  await queue.trackRecords(WITH_RECEIPT, 5_000);

  await queue.removeDueFiles(HOUR_MS);

  expect(remote.files.has(PATH)).toBe(true);
});

it("keeps a file whose record this device has not downloaded", async () => {
  const { queue, remote } = createDevice();
  await queue.trackRecords(WITHOUT_RECEIPT, 0);

  await queue.removeDueFiles(HOUR_MS);

  expect(remote.files.has(PATH)).toBe(true);
});

it("retries a removal that failed", async () => {
  const { queue, remote } = createDevice();
  await deleteRecord(queue);
  remote.isReachable = false;
  await expect(queue.removeDueFiles(HOUR_MS)).rejects.toThrow("unreachable");
  remote.isReachable = true;

  await queue.removeDueFiles(HOUR_MS);

  expect(remote.files.has(PATH)).toBe(false);
});
