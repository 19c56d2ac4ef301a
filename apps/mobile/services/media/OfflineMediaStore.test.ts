import { LIMITS } from "@paytide/shared";
import { expect, it } from "vitest";

import { MemoryRemoteMedia } from "@dev/fakes/createMemoryMediaStore";
import { MemoryFileStorage } from "@dev/fakes/MemoryFileStorage";
import { flushPromises } from "@test/fakes/FakeClock";

import { OfflineMediaStore } from "./OfflineMediaStore";

const PATH = "budgets/owner/media/receipt.jpg";
const BYTES = Uint8Array.of(1, 2, 3);
const DATA_URI = "data:image/jpeg;base64,AQID";

function createDevice({ isOnline = true } = {}) {
  const outbox = new MemoryFileStorage();
  const cache = new MemoryFileStorage();
  const remote = new MemoryRemoteMedia();
  remote.isReachable = isOnline;
  return { outbox, cache, remote, store: new OfflineMediaStore(outbox, cache, remote) };
}

it("uploads a file and empties the outbox", async () => {
  const { store, remote, outbox } = createDevice();

  await store.put(PATH, BYTES);
  await flushPromises();

  expect(remote.files.get(PATH)).toEqual(BYTES);
  expect(outbox.files.size).toBe(0);
});

it("serves a file that was put offline, even after the system clears the cache", async () => {
  const { store, cache } = createDevice({ isOnline: false });
  await store.put(PATH, BYTES);

  cache.files.clear();

  expect(await store.getUrl(PATH)).toBe(DATA_URI);
});

it("retries a failed upload after a restart", async () => {
  const { store, outbox, remote } = createDevice({ isOnline: false });
  await store.put(PATH, BYTES);
  await flushPromises();
  remote.isReachable = true;

  await new OfflineMediaStore(outbox, new MemoryFileStorage(), remote).uploadPendingFiles("owner");

  expect(remote.files.get(PATH)).toEqual(BYTES);
});

it("keeps a file over the size limit on the device", async () => {
  const { store, outbox, remote } = createDevice();

  await store.put(PATH, new Uint8Array(LIMITS.maxStoredFileBytes + 1));
  await store.uploadPendingFiles("owner");

  expect(remote.files.size).toBe(0);
  expect(outbox.files.has(PATH)).toBe(true);
});

it("counts the pending uploads of the given budgets only", async () => {
  const { store } = createDevice({ isOnline: false });

  await store.put(PATH, BYTES);
  await store.put("budgets/other/media/receipt.jpg", BYTES);

  expect(store.countPendingUploads(["owner"])).toBe(1);
});

it("does not count a file that is too large to upload as pending", async () => {
  const { store } = createDevice({ isOnline: false });

  await store.put(PATH, new Uint8Array(LIMITS.maxStoredFileBytes + 1));

  expect(store.countPendingUploads(["owner"])).toBe(0);
});

it("serves a downloaded file offline", async () => {
  const { store, remote } = createDevice();
  remote.files.set(PATH, BYTES);
  await store.getUrl(PATH);

  remote.isReachable = false;

  expect(await store.getUrl(PATH)).toBe(DATA_URI);
});

it("removes every copy of a file whose upload is in flight", async () => {
  const { store } = createDevice();
  await store.put(PATH, BYTES);

  await store.remove(PATH);
  await flushPromises();

  expect(await store.getUrl(PATH)).toBeNull();
});

it("discards a download that ends after the budget's files were removed", async () => {
  const { store, remote } = createDevice();
  remote.files.set(PATH, BYTES);

  const download = store.getUrl(PATH);
  store.removeLocalFiles("owner");
  await download;

  expect(store.listLocalBudgetIds()).toEqual([]);
});

it.each(["budgets/owner/media/../../../other.jpg", "file:///cache/photo.jpg"])(
  "neither reads nor removes the invalid path %s",
  async (path) => {
    const { store, cache } = createDevice();
    cache.writeFile(path, BYTES);

    await store.remove(path);

    expect(await store.getUrl(path)).toBeNull();
    expect(cache.files.has(path)).toBe(true);
  },
);
