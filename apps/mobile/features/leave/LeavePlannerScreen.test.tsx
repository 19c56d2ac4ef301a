import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import {
  buildBalanceSnapshot,
  buildBudgetData,
  buildIncomeSource,
  buildLeavePeriod,
} from "@test/builders";
import { fillField, pressButton, pressControl, renderApp } from "@test/jest/renderApp";

function renderPlanner(fields: Parameters<typeof buildBudgetData>[0] = {}) {
  const budgetData = buildBudgetData({
    balanceSnapshots: [buildBalanceSnapshot()],
    incomeSources: [buildIncomeSource()],
    ...fields,
  });
  return renderApp("/leave", { budgetData });
}

it("selects a range across months, tapped in either order", async () => {
  await renderPlanner();

  await pressButton("Next month");
  await pressButton(/^Tuesday 2 Feb/);
  await pressButton("Previous month");
  await pressButton(/^Thursday 28 Jan/);

  expect(screen.getByTestId("leave-draft")).toHaveTextContent(/^28 Jan – 2 Feb6 days · Wages/);
});

it("previews part pay in the calendar as the percentage is typed", async () => {
  await renderPlanner();

  await pressButton(/^Friday 15 Jan/);
  await pressControl("radio", "Part pay");
  await fillField("Share of normal pay", "25");

  expect(screen.getByLabelText("Friday 15 Jan, Pay, Leave, balance $1,200.00")).toBeOnTheScreen();
});

it("asks which of several incomes the leave is from", async () => {
  await renderPlanner({
    incomeSources: [buildIncomeSource(), buildIncomeSource({ id: "cafe", name: "Cafe" })],
  });

  await pressButton(/^Friday 15 Jan/);
  await pressButton("Save leave");

  expect(screen.getByText("Choose the income that this leave is from.")).toBeOnTheScreen();
});

it("edits saved leave from one of its days", async () => {
  await renderPlanner({ leavePeriods: [buildLeavePeriod()] });

  await pressButton(/^Friday 15 Jan/);
  await pressControl("radio", "Paid");
  await pressButton("Save leave");

  expect(screen.getByText("Paid leave")).toBeOnTheScreen();
});

it("restores the pay when leave is deleted", async () => {
  await renderPlanner({ leavePeriods: [buildLeavePeriod()] });

  await pressButton(/Unpaid leave/);
  await pressButton("Delete leave");

  expect(screen.getByLabelText("Friday 15 Jan, Pay, balance $1,800.00")).toBeOnTheScreen();
});

it("cancels the draft and stays in the planner on Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await renderPlanner();
  await pressButton(/^Friday 15 Jan/);

  await act(async () =>
    addListener.mock.lastCall?.[1]({ type: "hardwareBackPress", timeStamp: 0 }),
  );

  expect(screen.getByRole("button", { name: "Add leave" })).toBeOnTheScreen();
});
