import { formatCents, type Transaction } from "@paytide/shared";
import { expect, it } from "vitest";

import { buildBill, buildBudgetData, buildTransaction, TODAY } from "@test/builders";

import { resolveBillLink } from "./resolveBillLink";

const RENT_PAYMENT = buildTransaction({ vendor: "Rent", amount: 30_000, category: "Other" });
const LINKED_PAYMENT = { ...RENT_PAYMENT, billOccurrenceId: "rent_2027-01-14" };
const SHARED_BILL = buildBill({
  id: "gas",
  name: "Gas",
  amount: 90_000,
  shared: true,
  myShare: 50,
});

/** Answers each dialog with its choice in `labels`, and cancels a dialog that has none. */
function answerDialogs(labels: string[], fields: Transaction, savedFields?: Transaction) {
  return resolveBillLink(fields, savedFields, {
    budgetData: buildBudgetData({ bills: [buildBill({ category: "Housing" }), SHARED_BILL] }),
    today: TODAY,
    formatAmount: formatCents,
    requestChoice: async ({ choices }) =>
      choices.find(({ label }) => labels.includes(label))?.value ?? null,
  });
}

it("asks nothing about an ordinary expense", async () => {
  expect(await answerDialogs([], buildTransaction())).toEqual({
    fields: buildTransaction(),
    isRemainderDue: false,
  });
});

it("links an uncategorised payment under the bill's category", async () => {
  const link = await answerDialogs(["Yes, paid today"], RENT_PAYMENT);

  expect(link?.fields).toEqual({ ...LINKED_PAYMENT, category: "Housing" });
});

it("leaves a separate expense unlinked", async () => {
  const link = await answerDialogs(["No, it's separate"], RENT_PAYMENT);

  expect(link?.fields).toEqual(RENT_PAYMENT);
});

it("cancels the save when the offer is dismissed", async () => {
  expect(await answerDialogs([], RENT_PAYMENT)).toBeNull();
});

it("moves a scanned invoice from its issue date to its payment date", async () => {
  const invoice = { ...RENT_PAYMENT, source: "scan", date: "2027-01-08" } as const;

  const link = await answerDialogs(["Yes, paying Thu 14 Jan"], invoice);

  expect(link?.fields.date).toBe("2027-01-14");
});

it("confirms the payment date of an invoice that the user linked on the form", async () => {
  const invoice = { ...LINKED_PAYMENT, source: "scan", date: "2026-12-20" } as const;

  const link = await answerDialogs(["Thu 14 Jan"], invoice);

  expect(link?.fields.date).toBe("2027-01-14");
});

it("finds the bill of an invoice that was issued weeks before it is due", async () => {
  const invoice = { ...RENT_PAYMENT, source: "scan", date: "2026-12-20" } as const;

  const link = await answerDialogs(["Yes, paid today"], invoice);

  expect(link?.fields.billOccurrenceId).toBe("rent_2027-01-14");
});

it.each([
  ["My share, $460.00", 46_000],
  ["All $920.00", 92_000],
])(
  "saves the scanned invoice of a shared bill after %j as %i cents",
  async (label, expectedAmount) => {
    const invoice = buildTransaction({ source: "scan", vendor: "Gas", amount: 92_000 });

    const link = await answerDialogs(["Yes, paid today", label], invoice);

    expect(link?.fields.amount).toBe(expectedAmount);
  },
);

it("asks about the remainder when an edit lowers a linked payment", async () => {
  const link = await answerDialogs(
    ["Yes, keep it as a bill"],
    { ...LINKED_PAYMENT, amount: 20_000 },
    LINKED_PAYMENT,
  );

  expect(link?.isRemainderDue).toBe(true);
});

it("does not create a second remainder for one part payment", async () => {
  const partPayment = { ...LINKED_PAYMENT, amount: 20_000 };

  const link = await answerDialogs([], { ...partPayment, vendor: "Agent" }, partPayment);

  expect(link?.isRemainderDue).toBe(false);
});

it("does not offer the link that the user has just removed", async () => {
  const link = await answerDialogs([], RENT_PAYMENT, LINKED_PAYMENT);

  expect(link?.fields).toEqual(RENT_PAYMENT);
});
