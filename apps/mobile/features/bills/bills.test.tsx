import type { BillOverride } from "@paytide/shared";
import { screen } from "@testing-library/react-native";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBillOverride,
  buildBudgetData,
  TODAY,
} from "@test/builders";
import { fillField, pickDate, pressButton, pressControl, renderApp } from "@test/jest/renderApp";

const rent = buildBill({ nextDue: "2026-12-31" });

function getRow(name: string) {
  return screen.getByRole("button", { name });
}

function openRent(billOverrides: BillOverride[] = []) {
  return renderApp("/bill/rent", { budgetData: buildBudgetData({ bills: [rent], billOverrides }) });
}

describe("adding a bill", () => {
  it("saves a suggestion with the user's share", async () => {
    await renderApp("/bills");

    await pressButton("Internet");
    await fillField("Amount", "200");
    await pickDate("Next due date", "2027-01-14");
    await pressControl("switch", "Shared bill");
    await pressButton("Save");

    expect(getRow("Internet")).toHaveTextContent(/Thu 14 Jan · Monthly.*\$100\.00/);
  });

  it("previews a date that a bank holiday moves", async () => {
    await renderApp("/bill/new");

    await pickDate("Next due date", "2027-03-26");
    await pressButton(/More options/);
    await pressControl("radio", "Moves earlier");

    expect(screen.getByText("Thu 25 Mar")).toBeOnTheScreen();
    expect(screen.getByText(/moved for Good Friday/)).toBeOnTheScreen();
  });

  it("treats a bill that today's balance includes as paid", async () => {
    await renderApp("/bills", {
      budgetData: buildBudgetData({ balanceSnapshots: [buildBalanceSnapshot()] }),
    });

    await pressButton("Rent");
    await fillField("Amount", "300");
    await pickDate("Next due date", TODAY);
    await pressButton("Save");
    await pressButton("Yes, it's included");

    expect(getRow("Rent")).toHaveTextContent(/Mon 18 Jan/);
  });
});

describe("editing a bill", () => {
  it.each([
    ["From today", /\$300\.00/],
    ["Correct the past too", /\$350\.00/],
  ])("applies a new amount with the answer %s", async (answer, expectedPastAmount) => {
    await openRent();

    await pressButton("Edit bill");
    await fillField("Amount", "350");
    await pressButton("Save");
    await pressButton(answer);

    expect(getRow("Thu 7 Jan")).toHaveTextContent(expectedPastAmount);
    expect(getRow("Thu 14 Jan")).toHaveTextContent(/\$350\.00/);
  });

  it("moves past payments to a corrected weekday", async () => {
    await openRent();

    await pressButton("Edit bill");
    await pickDate("Next due date", "2027-01-15");
    await pressButton("Save");
    await pressButton("Correct the past too");

    expect(getRow("Fri 8 Jan")).toBeOnTheScreen();
  });

  it.each([
    ["Move to the new dates", /\$450\.00/],
    ["Drop those changes", /\$300\.00/],
  ])("handles an orphaned override with the answer %s", async (answer, expectedAmount) => {
    await openRent([buildBillOverride({ amount: 45_000 })]);

    await pressButton("Edit bill");
    await pickDate("Next due date", "2027-01-15");
    await pressButton("Save");
    await pressButton("From today");
    await pressButton(answer);

    expect(getRow("Fri 15 Jan")).toHaveTextContent(expectedAmount);
  });

  it("keeps the input when a question is cancelled", async () => {
    await openRent();

    await pressButton("Edit bill");
    await fillField("Amount", "350");
    await pressButton("Save");
    await pressButton("Cancel");

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("350");
  });
});

describe("one occurrence", () => {
  it("is moved and re-priced without changing the next one", async () => {
    await openRent();

    await pressButton("Change this one");
    await fillField("Amount", "120");
    await pickDate("Due date", "2027-01-16");
    await pressButton("Save");

    expect(getRow("Sat 16 Jan")).toHaveTextContent(/Changed.*\$120\.00/);
    expect(getRow("Thu 21 Jan")).toHaveTextContent(/\$300\.00/);
  });

  it("is due again after a skip is undone", async () => {
    await openRent();
    await pressButton("Skip");
    await pressButton("Skip this one");
    await screen.findByText("Due Thu 21 Jan");

    await pressButton("Undo");

    expect(screen.getByText("Due Thu 14 Jan")).toBeOnTheScreen();
  });

  it("returns to its schedule on Reset", async () => {
    await openRent([buildBillOverride({ status: "paid", actualDate: TODAY, amount: 100 })]);

    await pressButton("Mon 11 Jan");
    await pressButton("Reset");

    expect(getRow("Thu 14 Jan")).toHaveTextContent(/\$300\.00/);
  });
});

it("says so when a link opens a deleted bill", async () => {
  await renderApp("/bill/rent");

  expect(screen.getByText("This has been deleted")).toBeOnTheScreen();
});
