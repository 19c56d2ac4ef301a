import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildSetAside,
} from "@test/builders";
import { advanceTime, fillField, pressButton, pressControl, renderApp } from "@test/jest/renderApp";

/** $1,000, less $300 of rent on Thursday and a $100 buffer, leaves $600 until Friday's $800. */
function renderHome(records: Parameters<typeof buildBudgetData>[0] = {}, today?: string) {
  const budgetData = buildBudgetData({
    balanceSnapshots: [buildBalanceSnapshot()],
    incomeSources: [buildIncomeSource()],
    bills: [buildBill()],
    ...records,
  });
  return renderApp("/", { budgetData, today, settings: { bufferAmount: 10_000 } });
}

function getMeter() {
  return screen.getByLabelText(/^Safe to spend /);
}

describe("the meter", () => {
  it("explains the amount with the items behind each term", async () => {
    await renderHome({ setAsides: [buildSetAside({ target: 25_000 })] });

    await pressButton(/^Safe to spend \$350\.00/);

    expect(screen.getByLabelText("How it's worked out")).toHaveTextContent(
      /\$1,000\.00.*Rent · Thu 14 Jan\$300\.00.*Holiday · Thu 21 Jan\$250\.00.*−\$100\.00.*\$350\.00/,
    );
  });

  it("says when it assumes a payday", async () => {
    await renderHome({ incomeSources: [] });

    expect(screen.getByText(/assumes a payday on Wed 10 Feb/)).toBeOnTheScreen();
  });

  it("sets a later shortfall aside once, even on a double tap", async () => {
    await renderHome({
      bills: [buildBill({ amount: 120_000, frequency: "yearly", nextDue: "2027-01-18" })],
    });
    expect(screen.getByText("Keep $400 of this for bills on 18 Jan")).toBeOnTheScreen();

    fireEvent.press(screen.getByLabelText("Set aside"));
    fireEvent.press(screen.getByLabelText("Set aside"));
    await advanceTime();

    expect(getMeter()).toHaveTextContent(/\$500\.00/);
    expect(screen.queryByText(/^Keep /)).toBeNull();
  });
});

describe("prompts", () => {
  it("lists an overdue bill and a late invoice", async () => {
    await renderHome(
      {
        bills: [buildBill({ frequency: "once" })],
        incomeSources: [buildIncomeSource({ frequency: "once" })],
      },
      "2027-01-16",
    );

    expect(screen.getByText("Overdue")).toBeOnTheScreen();
    expect(screen.getByText("Late")).toBeOnTheScreen();
  });

  it("records the transfer of money kept elsewhere in one tap", async () => {
    const setAside = buildSetAside({
      billId: "rent",
      dueDate: "2027-01-14",
      target: 30_000,
      saved: 30_000,
    });
    await renderHome({ setAsides: [setAside] }, "2027-01-12");

    await pressButton("I've moved it");

    expect(screen.getByText("Balance $1,300.00 · checked yesterday")).toBeOnTheScreen();
    expect(screen.queryByText("Move $300 into this account")).toBeNull();
  });
});

describe("with invoices and no regular pay", () => {
  function renderInvoices() {
    const invoice = buildIncomeSource({ frequency: "once" });
    return renderHome(
      {
        bills: [],
        incomeSources: [
          { ...invoice, id: "a", name: "Invoice 101", amount: 440_000, anchorDate: "2027-01-06" },
          { ...invoice, id: "b", name: "Invoice 102", amount: 330_000, anchorDate: "2027-03-01" },
        ],
      },
      "2027-01-12",
    );
  }

  it("says how long the amount has to last, without asking for pay", async () => {
    await renderInvoices();

    expect(screen.getByText(/has to last until Thu 11 Feb/)).toBeOnTheScreen();
    expect(screen.queryByText("Add pay")).toBeNull();
  });

  it("shows the next expected invoice", async () => {
    await renderInvoices();

    expect(screen.getByRole("button", { name: /^Invoice 102/ })).toHaveTextContent(/\+\$3,300\.00/);
  });

  it("shows what a late invoice owes", async () => {
    await renderInvoices();

    expect(screen.getByRole("button", { name: /^Invoice 101/ })).toHaveTextContent(/\$4,400\.00$/);
  });

  it("adds a late invoice to the balance with Received today", async () => {
    await renderInvoices();

    await pressButton(/^Invoice 101/);
    await pressButton("Received today");

    expect(screen.getByText("Balance $5,400.00 · checked yesterday")).toBeOnTheScreen();
  });

  it("keeps an invoice late when only its amount is saved", async () => {
    await renderInvoices();

    await pressButton(/^Invoice 101/);
    await fillField("Amount", "4000");
    await pressButton("Save");

    expect(screen.getByRole("button", { name: /^Invoice 101/ })).toHaveTextContent(
      /Late.*\$4,000\.00/,
    );
  });
});

describe("Update balance", () => {
  it("shows the difference as the balance is typed", async () => {
    await renderHome();

    await pressButton("Update balance");
    await fillField("Bank balance", "957.70");

    expect(screen.getByText("$42.30 less than expected")).toBeOnTheScreen();
  });

  it("counts a bill once when it has come out early", async () => {
    await renderHome({}, "2027-01-12");

    await pressButton("Update balance");
    await fillField("Bank balance", "700");
    await pressControl("checkbox", /Rent/);
    await pressButton("Save");

    expect(screen.getByText("Balance $700.00 · checked today")).toBeOnTheScreen();
    expect(getMeter()).toHaveTextContent(/\$600\.00/);
  });

  it("treats the day's pay as already in", async () => {
    await renderHome({}, "2027-01-15");

    await pressButton("Update balance");
    await fillField("Bank balance", "1,500");

    expect(screen.getByRole("checkbox", { name: /Wages/ })).toBeChecked();
    expect(screen.getByText("Matches to the cent")).toBeOnTheScreen();
  });

  it("saves an overdrawn balance", async () => {
    await renderHome();

    await pressButton("Update balance");
    await fillField("Bank balance", "20");
    await pressControl("switch", "Overdrawn");
    await pressButton("Save");

    expect(screen.getByText("Balance −$20.00 · checked today")).toBeOnTheScreen();
  });
});
