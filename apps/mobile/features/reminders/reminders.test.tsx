import { act } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";

import type { PushPermission } from "@/services/push/PushService";
import { FakePushService } from "@dev/fakes/FakePushService";
import { buildBalanceSnapshot, buildBill, buildBudgetData } from "@test/builders";
import { OWNER } from "@test/fakes/createSyncServices";
import { emitAppState } from "@test/jest/emitAppState";
import { advanceTime, pressButton, renderApp } from "@test/jest/renderApp";

const budgetData = buildBudgetData({
  balanceSnapshots: [buildBalanceSnapshot()],
  bills: [buildBill({ frequency: "once" })],
});
const BLOCKED: PushPermission = { status: "denied", canAskAgain: false };

async function renderWithPermission(route: string, permission: PushPermission) {
  const push = new FakePushService();
  push.permission = permission;
  await renderApp(route, { budgetData, services: { push } });
  await advanceTime(1_000);
  return push;
}

it("shows no reminders on Home while notifications are on", async () => {
  await renderWithPermission("/", { status: "granted", canAskAgain: true });

  expect(screen.queryByText("Reminders")).toBeNull();
});

it("shows the banner and the current reminders on Home when notifications are denied", async () => {
  await renderWithPermission("/", BLOCKED);

  expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Due Thu 14 Jan/ })).toHaveTextContent(/\$300\.00/);
});

it("opens the system settings when the phone will not prompt again", async () => {
  const push = await renderWithPermission("/", BLOCKED);

  await pressButton("Open phone settings");

  expect(push.calls).toContainEqual({ method: "openSystemSettings" });
});

it("schedules on returning from the system settings with permission", async () => {
  const push = await renderWithPermission("/", BLOCKED);
  push.permission = { status: "granted", canAskAgain: true };

  await emitAppState("active");
  await advanceTime();
  await advanceTime(1_000);

  expect(push.listPending()).toMatchObject([{ title: "Rent due Thu 14 Jan" }]);
});

it("schedules once the user allows notifications at the prompt", async () => {
  const push = await renderWithPermission("/reminders", {
    status: "undetermined",
    canAskAgain: true,
  });

  await pressButton("Turn on notifications");
  await advanceTime(1_000);

  expect(push.listPending()).toMatchObject([{ title: "Rent due Thu 14 Jan" }]);
});

it("opens the bill whose notification launched the app, above Home", async () => {
  const push = new FakePushService();
  push.tapNotification({ route: "/bill/rent" });

  await renderApp("/", { budgetData, services: { push } });
  expect(screen).toHavePathname("/bill/rent");

  await pressButton("Back");
  expect(screen).toHavePathname("/");
});

it("clears the notifications on sign-out", async () => {
  const push = new FakePushService();
  const { auth } = await renderApp("/", { budgetData, services: { push } });
  await advanceTime(1_000);
  expect(push.listPending()).toHaveLength(1);

  await act(() => auth.signOut());
  await advanceTime();

  expect(push.listPending()).toEqual([]);
});

it("clears a partner's notifications when their access is revoked", async () => {
  const push = new FakePushService();
  const { server } = await renderApp("/", {
    budgetData,
    tier: "pro",
    role: "partner",
    services: { push },
  });
  await advanceTime(1_000);
  expect(push.listPending()).toHaveLength(1);

  act(() => server.setPartners(OWNER.id, []));
  await advanceTime();
  await advanceTime(1_000);

  expect(push.listPending()).toEqual([]);
});
