import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { AppText, TextButton } from "@/components/ui";
import { useBudgetData, useSaveChanges, useToday } from "@/store";
import { buildBill, buildBudgetData } from "@test/builders";
import { createSyncServices, OWNER } from "@test/fakes/createSyncServices";
import type { FakeNetworkMonitor } from "@test/fakes/FakeNetworkMonitor";
import { advanceTime, pressButton, renderApp } from "@test/jest/renderApp";
import { buildRentChange } from "@test/sync/changeBuilders";

const budgetData = buildBudgetData({ bills: [buildBill()] });

/** Replaces Home, so that these tests depend on the shell and the store alone. */
function MockHomeScreen() {
  const [rent] = useBudgetData().bills;
  const today = useToday();
  const saveChanges = useSaveChanges();
  return (
    <>
      <AppText>Date {today}</AppText>
      <AppText>Rent {rent?.amount}</AppText>
      <TextButton
        label="Raise rent"
        onPress={() => saveChanges([buildRentChange({ amount: 32_000 })])}
      />
    </>
  );
}

jest.mock("@/app/(app)/(tabs)/index", () => ({ __esModule: true, default: MockHomeScreen }));

async function setOnline(network: FakeNetworkMonitor, isOnline: boolean) {
  act(() => network.setOnline(isOnline));
  await advanceTime();
}

async function sendEditAfterLapse() {
  const { network, server } = await renderApp("/", { budgetData, tier: "pro", role: "partner" });
  await setOnline(network, false);
  await pressButton("Raise rent");
  act(() => server.setTier(OWNER.id, "free"));
  await setOnline(network, true);
  return server;
}

it("counts unsent changes in the banner while offline", async () => {
  const { network } = await renderApp("/", { budgetData });
  await setOnline(network, false);

  await pressButton("Raise rent");

  expect(screen.getByText("Offline · 1 change to send")).toBeOnTheScreen();
  expect(screen.getByText("Rent 32000")).toBeOnTheScreen();
});

it("says in the banner when the server is unreachable", async () => {
  const { syncTransport } = await renderApp("/", { budgetData });
  syncTransport.failureKind = "unreachable";

  await pressButton("Raise rent");

  expect(screen.getByText("Can't reach Paytide · 1 change to send")).toBeOnTheScreen();
});

it("rolls back a refused edit with a toast", async () => {
  await sendEditAfterLapse();

  expect(screen.getByText(/^A change is on hold/)).toBeOnTheScreen();
  expect(screen.getByText("Rent 30000")).toBeOnTheScreen();
});

it("sends a held edit on Retry after a renewal", async () => {
  const server = await sendEditAfterLapse();
  await act(async () => server.setTier(OWNER.id, "pro"));

  await pressButton("Retry");

  expect(server.getBudgetData(OWNER.id)?.bills).toMatchObject([{ amount: 32_000 }]);
});

it("shows the new date at midnight in Sydney", async () => {
  await renderApp("/");
  jest.setSystemTime(new Date("2027-01-11T12:59:30Z"));

  await advanceTime(60_000);

  expect(screen.getByText("Date 2027-01-12")).toBeOnTheScreen();
});

it("shows the new date on returning to the app", async () => {
  const addAppStateListener = jest.mocked(AppState.addEventListener).mockClear();
  await renderApp("/");
  jest.setSystemTime(new Date("2027-01-14T02:00:00Z"));

  await act(async () =>
    addAppStateListener.mock.calls.forEach(([, listener]) => listener("active")),
  );

  expect(screen.getByText("Date 2027-01-14")).toBeOnTheScreen();
});

it("needs a connection for the first sync, then opens the budget", async () => {
  const services = createSyncServices({ budgetData });
  services.network.setOnline(false);
  await renderApp("/", { services });
  expect(screen.getByText("Needs connection")).toBeOnTheScreen();

  await setOnline(services.network, true);

  expect(await screen.findByText("Rent 30000")).toBeOnTheScreen();
});

it("opens the budget on Retry after the first sync has stalled", async () => {
  const services = createSyncServices({ budgetData });
  services.syncTransport.stalledConnectionCount = Infinity;
  await renderApp("/", { services });
  await advanceTime(2_000);
  expect(screen.getByText("Still connecting…")).toBeOnTheScreen();
  services.syncTransport.stalledConnectionCount = 1;

  await pressButton("Retry");

  expect(await screen.findByText("Rent 30000")).toBeOnTheScreen();
});
