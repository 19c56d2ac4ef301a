import { screen } from "@testing-library/react-native";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildTransaction,
} from "@test/builders";
import { fillField, pressButton, pressControl, renderApp } from "@test/jest/renderApp";

const groceriesCap = { id: "cap_groceries", category: "Groceries", amount: 20_000 };

function renderPayCycle(fields: Parameters<typeof buildBudgetData>[0] = {}) {
  const budgetData = buildBudgetData({
    balanceSnapshots: [buildBalanceSnapshot()],
    transactions: [buildTransaction()],
    incomeSources: [buildIncomeSource()],
    bills: [buildBill()],
    ...fields,
  });
  return renderApp("/pay-cycle", { budgetData });
}

it("shows the running balance after each event", async () => {
  await renderPayCycle();

  expect(screen.getByRole("button", { name: /Woolworths/ })).toHaveTextContent(
    /−\$50\.00\$950\.00/,
  );
  expect(screen.getByRole("button", { name: /Rent/ })).toHaveTextContent(/−\$300\.00\$650\.00/);
});

it("opens the next cycle with the closing balance of this one", async () => {
  await renderPayCycle();

  await pressButton("Next cycle");

  expect(screen.getByText("15 – 21 Jan")).toBeOnTheScreen();
  expect(screen.getByTestId("cycle-summary")).toHaveTextContent(
    /\$1,150\.00Opening balance\$650\.00/,
  );
});

it("adds a cap", async () => {
  await renderPayCycle();

  await pressButton("Add cap");
  await pressButton("Category: Choose");
  await pressButton("Fuel");
  await fillField("Cap per pay cycle", "120");
  await pressButton("Save");

  expect(screen.getByLabelText("Fuel cap: $0.00 of $120, $120.00 left")).toBeOnTheScreen();
});

it("shows how far spending is over a lowered cap", async () => {
  await renderPayCycle({ categoryCaps: [groceriesCap] });

  await pressButton(/^Groceries cap:/);
  await fillField("Cap per pay cycle", "40");
  await pressButton("Save");

  expect(screen.getByText("$10.00 over")).toBeOnTheScreen();
});

it("removes a cap", async () => {
  await renderPayCycle({ categoryCaps: [groceriesCap] });

  await pressButton(/^Groceries cap:/);
  await pressButton("Remove cap");

  expect(screen.getByText("No caps yet")).toBeOnTheScreen();
});

it("counts a late invoice once it is marked as paid", async () => {
  const invoice = buildIncomeSource({
    id: "invoice",
    name: "Invoice",
    frequency: "once",
    anchorDate: "2027-01-08",
  });
  await renderPayCycle({ incomeSources: [buildIncomeSource(), invoice] });

  await pressButton(/Invoice/);
  await pressControl("switch", "I've received this");
  await pressButton("Save");
  await pressButton(/^No, /);

  expect(screen.getByTestId("cycle-summary")).toHaveTextContent(/\$1,450\.00Opening balance/);
});

it("returns to the earlier balance when a mistyped one is deleted", async () => {
  const balanceSnapshots = [
    buildBalanceSnapshot({ date: "2027-01-07" }),
    buildBalanceSnapshot({ id: "mistyped", date: "2027-01-09", balance: 10_000_000 }),
  ];
  await renderPayCycle({ balanceSnapshots });

  await pressButton(/Balance update/);
  await pressButton("Delete balance");

  expect(screen.getByTestId("cycle-summary")).toHaveTextContent(/\$650\.00Opening balance/);
});
