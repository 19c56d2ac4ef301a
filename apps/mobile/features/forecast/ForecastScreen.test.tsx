import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildPayOverride,
  buildRoster,
} from "@test/builders";
import { fillField, pickDate, pressButton, pressControl, renderApp } from "@test/jest/renderApp";

import * as forecastOverview from "./forecastOverview";

function renderForecast(fields: Parameters<typeof buildBudgetData>[0] = {}) {
  const budgetData = buildBudgetData({
    balanceSnapshots: [buildBalanceSnapshot()],
    incomeSources: [buildIncomeSource()],
    bills: [buildBill()],
    ...fields,
  });
  return renderApp("/forecast", { budgetData });
}

function getSelectedDay() {
  return screen.getByTestId("selected-day");
}

function selectPreviousDay() {
  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
}

describe("Forecast tab", () => {
  it("offers to add a pay when the budget is empty", async () => {
    await renderApp("/forecast");

    await pressButton("Add your pay");

    expect(screen).toHavePathname("/income/new");
  });

  it("lists the events of the selected day", async () => {
    await renderForecast();

    selectPreviousDay();

    expect(screen.getByRole("button", { name: /Rent/ })).toHaveTextContent(/−\$300\.00/);
  });

  it("recomputes no forecast when another day is selected", async () => {
    const buildOverview = jest.spyOn(forecastOverview, "buildForecastOverview");
    await renderForecast();
    expect(buildOverview).toHaveBeenCalled();
    buildOverview.mockClear();

    selectPreviousDay();

    expect(getSelectedDay()).toHaveTextContent("Thu 14 Jan$700.00");
    expect(buildOverview).not.toHaveBeenCalled();
  });

  it("extends the forecast to the chosen range", async () => {
    await renderForecast();

    await pressControl("radio", "5 years");

    expect(
      screen.getByRole("adjustable", { name: /to \$131,500\.00 on Sun 11 Jan 2032/ }),
    ).toBeOnTheScreen();
  });
});

describe("override sheet", () => {
  it("previews the lowest balance while the amount is typed", async () => {
    await renderForecast();
    await pressButton("Override pay on Fri 15 Jan");

    await fillField("New amount", "855");

    expect(screen.getByText("$1,200.00 →")).toBeOnTheScreen();
    expect(screen.getByText("$1,255.00")).toBeOnTheScreen();
  });

  it("keeps an invalid amount and names the cause", async () => {
    await renderForecast();
    await pressButton("Override pay on Fri 15 Jan");

    await fillField("New amount", "12.345");
    await pressButton("Save");

    expect(screen.getByText(/no more than two decimal places/)).toBeOnTheScreen();
    expect(screen.getByLabelText("New amount")).toHaveDisplayValue("12.345");
  });

  it("adds a shift at the roster's rate", async () => {
    await renderForecast({ incomeSources: [buildRoster()] });
    await pressButton("Override pay on Thu 21 Jan");

    await pressButton("+ 1 shift");

    expect(screen.getByLabelText("New amount")).toHaveDisplayValue("9750.00");
  });

  it("moves one pay to another date", async () => {
    await renderForecast();
    await pressButton("Override pay on Fri 15 Jan");

    await pressButton("Move date");
    await pickDate("Pay date", "2027-01-18");
    await pressButton("Save");

    expect(getSelectedDay()).toHaveTextContent("Fri 15 Jan$700.00");
  });

  it("stops calling a day a payday when its pay is $0", async () => {
    await renderForecast();
    await pressButton("Override pay on Fri 15 Jan");

    await pressButton("No pay");
    await pressButton("Save");

    expect(getSelectedDay()).toHaveTextContent("Fri 15 Jan$700.00");
  });

  it("resets an overridden pay", async () => {
    await renderForecast({ payOverrides: [buildPayOverride({ override: 120_000 })] });
    await pressButton("Override pay on Fri 15 Jan");

    await pressButton("Reset to expected");

    expect(getSelectedDay()).toHaveTextContent("Fri 15 Jan · payday$1,500.00");
  });
});
