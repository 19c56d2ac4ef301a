import { act } from "@testing-library/react-native";

import { getUserKeyPrefix } from "@/store";
import { createMemoryMediaStore, MemoryRemoteMedia } from "@dev/fakes/createMemoryMediaStore";
import { advanceTime, renderApp } from "@test/jest/renderApp";

const PATH = "budgets/owner/media/receipt.jpg";

async function renderWithPendingUpload(role: "owner" | "partner" = "owner") {
  const remote = new MemoryRemoteMedia();
  remote.isReachable = false;
  const mediaStore = createMemoryMediaStore(remote);
  const services = await renderApp("/more", { role, tier: "pro", services: { mediaStore } });
  await mediaStore.put(PATH, Uint8Array.of(1));
  await advanceTime();
  return { ...services, remote };
}

it("retries a pending upload", async () => {
  const { remote } = await renderWithPendingUpload();

  remote.isReachable = true;
  await advanceTime(30_000);

  expect(remote.files.has(PATH)).toBe(true);
});

it("removes the device's files once a sign-out has removed the records", async () => {
  const { auth, storage, mediaStore } = await renderWithPendingUpload();

  await storage.removeItems(await storage.listKeys(getUserKeyPrefix("owner")));
  await act(() => auth.signOut());
  await advanceTime();

  expect(mediaStore.listLocalBudgetIds()).toEqual([]);
});

it("keeps a pending upload when the sign-in ends but the records stay", async () => {
  const { auth, mediaStore } = await renderWithPendingUpload();

  await act(() => auth.signOut());
  await advanceTime();

  expect(mediaStore.listLocalBudgetIds()).toEqual(["owner"]);
});

it("removes the device's files when a partner's access is revoked", async () => {
  const { server, mediaStore } = await renderWithPendingUpload("partner");

  act(() => server.setPartners("owner", []));
  await advanceTime();
  await advanceTime();

  expect(mediaStore.listLocalBudgetIds()).toEqual([]);
});
