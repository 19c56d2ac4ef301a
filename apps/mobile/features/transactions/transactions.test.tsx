import { screen } from "@testing-library/react-native";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildTransaction,
} from "@test/builders";
import { fillField, pressButton, pressControl, renderApp } from "@test/jest/renderApp";

const budgetData = buildBudgetData({
  budget: { startingBalance: 300_000 },
  incomeSources: [buildIncomeSource()],
  bills: [buildBill()],
  transactions: [
    buildTransaction(),
    buildTransaction({ id: "fuel", vendor: "Ampol", category: "Fuel", amount: 7_000 }),
  ],
});

async function fillNewTransaction(amount: string, vendor: string) {
  await renderApp("/transactions", { budgetData });
  await pressButton("Add transaction");
  await pressButton(/Manual/);
  await fillField("Amount", amount);
  await fillField("Vendor", vendor);
}

it("logs an expense from Home with an amount and two taps", async () => {
  await renderApp("/", { budgetData });

  await pressButton("Add expense");
  await fillField("Amount", "12.5");
  await pressButton("Save");

  expect(await screen.findByText("$12.50 expense saved")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Amount")).toBeNull();
});

it("previews what stays safe to spend", async () => {
  await fillNewTransaction("80", "Kmart");

  expect(await screen.findByText("$2,580.00 →")).toBeOnTheScreen();
  expect(screen.getByText("$2,500.00")).toBeOnTheScreen();
});

it("saves an expense under the vendor's last category", async () => {
  await fillNewTransaction("61.20", "ampol");

  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /ampol/ })).toHaveTextContent(/Fuel\$61\.20/);
});

it("lists a refund as money in", async () => {
  await fillNewTransaction("15", "Kmart");

  await pressControl("radio", "Refund");
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /Kmart/ })).toHaveTextContent(
    /Refund\+\$15\.00/,
  );
});

it("asks about the rest of a bill that is paid in part", async () => {
  await fillNewTransaction("200", "Rent");

  await pressButton("Save");
  await pressButton("Yes, paid today");

  expect(await screen.findByText("Is the other $100.00 still due?")).toBeOnTheScreen();
});

it("links an expense to a bill that it does not resemble", async () => {
  await fillNewTransaction("345", "Ray White");

  await pressButton("Link to a bill");
  await pressButton(/Rent/);
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /Ray White/ })).toHaveTextContent(/Bill\$345/);
});

it("leaves a bill payment out of the cycle's spending", async () => {
  await fillNewTransaction("300", "Rent");

  await pressButton("Save");
  await pressButton("Yes, paid today");

  expect(await screen.findByText("Not counting bill payments or transfers.")).toBeOnTheScreen();
  expect(screen.getByText("$120.00")).toBeOnTheScreen();
});

it.each([
  ["Yes, it's included", /Balance \$1,000\.00/],
  ["No, it's not included", /Balance \$960\.00/],
])("applies the answer %j to an expense on the day of a balance", async (answer, expectedText) => {
  const balanceSnapshots = [buildBalanceSnapshot({ date: "2027-01-11", balance: 100_000 })];
  await renderApp("/", { budgetData: buildBudgetData({ balanceSnapshots }) });
  await pressButton("Add expense");
  await fillField("Amount", "40");
  await pressButton("Save");

  await pressButton(answer);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ["2027-01-04", "Date: Mon 4 Jan 2027"],
  ["2027-02-31", "Date: Mon 11 Jan 2027"],
])("opens the date parameter %s as %j", async (date, expectedName) => {
  await renderApp(`/transaction/new?date=${date}`);

  expect(await screen.findByRole("button", { name: expectedName })).toBeOnTheScreen();
});

it("restores a deleted transaction with Undo", async () => {
  await renderApp("/transactions", { budgetData });
  await pressButton(/Ampol/);
  await pressButton("Delete transaction");
  expect(screen.queryByText("Ampol")).toBeNull();

  await pressButton("Undo");

  expect(await screen.findByText("Ampol")).toBeOnTheScreen();
});

it("filters the list by category", async () => {
  await renderApp("/transactions", { budgetData });

  await pressControl("radio", "Fuel");

  expect(await screen.findByText("Ampol")).toBeOnTheScreen();
  expect(screen.queryByText("Woolworths")).toBeNull();
});
