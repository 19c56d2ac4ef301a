import { describe, expect, it } from "vitest";

import { buildBill, buildBudgetData, TODAY } from "@test/builders";

import { getNewFormValues, setAsideFormSchema, type SetAsideFormValues } from "./setAsideForm";

const VALUES: SetAsideFormValues = {
  name: "Holiday",
  target: "600",
  billId: null,
  dueDate: "2027-01-21",
  saved: "200",
  savedLocation: "thisAccount",
  savedInAccount: "",
};

describe("setAsideFormSchema", () => {
  it.each([
    [{ savedLocation: "thisAccount" }, 20_000],
    [{ savedLocation: "otherAccount" }, 0],
    [{ savedLocation: "both", savedInAccount: "$50" }, 5_000],
    [{ savedLocation: null, saved: "" }, 0],
    [{ savedInAccount: "hidden text" }, 20_000],
  ])("reads %j as %i cents in this account", (values, expectedAmount) => {
    expect(setAsideFormSchema.parse({ ...VALUES, ...values }).savedInAccountAmount).toBe(
      expectedAmount,
    );
  });

  it.each([
    [{ savedLocation: null }, "savedLocation", "Choose where this money is kept."],
    [{ saved: "600.01" }, "saved", "That's more than the target."],
    [{ savedLocation: "both" }, "savedInAccount", "Enter an amount."],
    [
      { savedLocation: "both", savedInAccount: "201" },
      "savedInAccount",
      "That's more than you've saved so far.",
    ],
    [{ target: "0" }, "target", "Enter an amount above $0."],
    [{ dueDate: null }, "dueDate", "Choose a date."],
  ])("rejects %j", (values, fieldName, message) => {
    const { error } = setAsideFormSchema.safeParse({ ...VALUES, ...values });

    expect(error?.issues).toMatchObject([{ path: [fieldName], message }]);
  });
});

describe("getNewFormValues", () => {
  const budgetData = buildBudgetData({ bills: [buildBill({ shared: true, myShare: 50 })] });

  it("takes the name, share and date from a bill's next occurrence", () => {
    const values = getNewFormValues(budgetData, { params: { billId: "rent" }, today: TODAY });

    expect(values).toMatchObject({
      name: "Rent",
      target: "150.00",
      billId: "rent",
      dueDate: "2027-01-14",
    });
  });

  it("links to the occurrence that dueDate names", () => {
    const params = { billId: "rent", dueDate: "2027-01-28", target: "12050" };

    const values = getNewFormValues(budgetData, { params, today: TODAY });

    expect(values).toMatchObject({ target: "120.50", billId: "rent", dueDate: "2027-01-28" });
  });

  it("ignores invalid parameters", () => {
    const params = { name: ["a", "b"], target: "12.5", dueDate: "2027-02-30", billId: "missing" };

    const values = getNewFormValues(budgetData, { params, today: TODAY });

    expect(values).toMatchObject({ name: "", target: "", billId: null, dueDate: null });
  });
});
