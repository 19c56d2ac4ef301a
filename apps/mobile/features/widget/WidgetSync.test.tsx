import { act } from "@testing-library/react-native";

import { FakeWidgetService } from "@dev/fakes/FakeWidgetService";
import { buildBalanceSnapshot, buildBudgetData } from "@test/builders";
import { OWNER } from "@test/fakes/createSyncServices";
import type { FakeAccount } from "@test/jest/createFakeServices";
import { emitAppState } from "@test/jest/emitAppState";
import { advanceTime, fillField, pressButton, renderApp } from "@test/jest/renderApp";

const UPDATE_DURATION_MS = 2_000;

async function renderWithWidget(account: FakeAccount = {}) {
  const widget = new FakeWidgetService();
  const budgetData = buildBudgetData({ balanceSnapshots: [buildBalanceSnapshot()] });
  const { auth, server } = await renderApp("/", { ...account, budgetData, services: { widget } });
  await advanceTime(UPDATE_DURATION_MS);
  return { widget, auth, server };
}

async function updateBalance(text: string) {
  await pressButton("Update balance");
  await fillField("Bank balance", text);
  await pressButton(/^Save/);
}

it("updates the widget after an edit, but not during its save", async () => {
  const { widget } = await renderWithWidget();

  await updateBalance("750");
  expect(widget.entries[0]?.content).toMatchObject({ amountText: "$1,000.00" });

  await advanceTime(UPDATE_DURATION_MS);
  expect(widget.entries[0]?.content).toMatchObject({ amountText: "$750.00" });
});

it("updates the widget at once when the user leaves the app after an edit", async () => {
  const { widget } = await renderWithWidget();
  await updateBalance("750");

  await emitAppState("background");

  expect(widget.entries[14]?.content).toMatchObject({ amountText: "$750.00" });
});

it("shows no figure after a sign-out that interrupts an update", async () => {
  const { widget, auth } = await renderWithWidget();
  await updateBalance("750");

  await act(() => auth.signOut());
  await advanceTime();
  await advanceTime(UPDATE_DURATION_MS);

  expect(widget.entries.map(({ content }) => content)).toEqual([
    { message: "Sign in to Paytide to see your amount" },
  ]);
});

it("drops the shared budget's figure when a partner's access is revoked", async () => {
  const { widget, server } = await renderWithWidget({ tier: "pro", role: "partner" });
  expect(JSON.stringify(widget.entries)).toContain("$1,000.00");

  act(() => server.setPartners(OWNER.id, []));
  await advanceTime();
  await advanceTime(UPDATE_DURATION_MS);

  expect(JSON.stringify(widget.entries)).not.toContain("$1,000.00");
});
