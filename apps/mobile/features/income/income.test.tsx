import type { IncomeSource } from "@paytide/shared";
import { screen } from "@testing-library/react-native";

import { buildBudgetData, buildIncomeSource, buildRoster } from "@test/builders";
import { fillField, pickDate, pressButton, pressControl, renderApp } from "@test/jest/renderApp";

function renderWithIncome(route: string, incomeSources: IncomeSource[]) {
  return renderApp(route, { budgetData: buildBudgetData({ incomeSources }) });
}

function listFieldValues(label: string) {
  return screen.getAllByLabelText(label).map((field) => field.props.value);
}

describe("the roster editor", () => {
  it("previews the shifts as soon as it has the first day on", async () => {
    await renderApp("/income/new");

    await pressControl("radio", "Roster");
    await pickDate("First day on", "2027-01-04");

    expect(screen.getByText("On shift: 11 – 17 Jan, 25 Jan – 7 Feb")).toBeOnTheScreen();
  });

  it("previews the shifts that each pay covers after a change of arrears", async () => {
    await renderWithIncome("/income/wages/edit", [buildRoster()]);

    await fillField("Paid in arrears by", "7");

    expect(screen.getByText("11 shifts · 1 – 14 Jan")).toBeOnTheScreen();
  });

  it("previews a new job's first pay without the shifts before it starts", async () => {
    await renderApp("/income/new");
    await pressControl("radio", "Roster");
    await pickDate("First day on", "2027-01-18");
    await pickDate("Next pay date", "2027-01-21");

    await pickDate("First shift in a new job", "2027-01-18");

    expect(screen.getByText("3 shifts · 7 – 20 Jan")).toBeOnTheScreen();
  });

  it("keeps the rate when a preset replaces the pattern", async () => {
    await renderWithIncome("/income/wages/edit", [buildRoster()]);

    await pressControl("radio", "5/2/4/3");

    expect(listFieldValues("Days on")).toEqual(["5", "4"]);
    expect(listFieldValues("Take-home per shift")).toEqual(["650.00", ""]);
  });

  it("removes a block", async () => {
    await renderWithIncome("/income/wages/edit", [buildRoster()]);
    await pressControl("radio", "Days then nights");

    await pressButton("Remove Nights");

    expect(listFieldValues("Days on")).toEqual(["7"]);
  });
});

describe("an income source", () => {
  it("counts a late invoice once it is marked received", async () => {
    await renderWithIncome("/income/wages", [
      buildIncomeSource({ frequency: "once", anchorDate: "2027-01-05" }),
    ]);

    await pressButton("Received today");

    expect(screen.getByRole("button", { name: "Mon 11 Jan" })).toHaveTextContent(
      /Received.*\+\$800\.00/,
    );
  });

  it("keeps only its past pays when it is paused", async () => {
    await renderWithIncome("/income/wages", [buildIncomeSource({ anchorDate: "2027-01-08" })]);

    await pressButton("Pause");

    expect(screen.getByText("Fri 8 Jan")).toBeOnTheScreen();
    expect(screen.queryByText("Fri 15 Jan")).toBeNull();
  });

  it("can be chosen to set the pay cycle", async () => {
    await renderWithIncome("/income", [
      buildIncomeSource(),
      buildIncomeSource({ id: "allowance", name: "Allowance", frequency: "fortnightly" }),
    ]);

    await pressButton("Pay cycles follow: Wages");
    await pressButton("Fortnightly");

    expect(screen.getByRole("button", { name: "Pay cycles follow: Allowance" })).toBeOnTheScreen();
  });
});
