import type { SimulationChange } from "@paytide/shared";
import { screen } from "@testing-library/react-native";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
} from "@test/builders";
import { fillField, pickDate, pressButton, pressControl, renderApp } from "@test/jest/renderApp";
import { buildPurchase, buildSimulation, buildStop } from "@test/simulationBuilders";

const budgetData = buildBudgetData({
  balanceSnapshots: [buildBalanceSnapshot()],
  incomeSources: [buildIncomeSource()],
  bills: [buildBill(), buildBill({ id: "gym", name: "Gym", amount: 2_000 })],
});

async function openTemplate(title: string) {
  await renderApp("/simulations", { budgetData });
  await pressButton(`${title} template`);
}

function renderSimulation(changes: SimulationChange[]) {
  return renderApp("/simulations/what-if", {
    budgetData: { ...budgetData, simulations: [buildSimulation({ changes })] },
  });
}

function getDifference() {
  return screen.getByTestId("simulation-difference");
}

it.each([
  ["Pay rise", "+$2,080.00"],
  ["Rent rise", "−$1,560.00"],
  ["Losing a job", "−$41,600.00"],
])("shows a year's difference for the %s template", async (title, expected) => {
  await openTemplate(title);

  await pressButton("See the result");

  expect(getDifference()).toHaveTextContent(`Difference by 11 Jan 2028${expected}`);
});

it("replaces a regular pay with a new roster", async () => {
  await openTemplate("New roster");

  await fillField("Take-home per shift", "400");
  await pickDate("First day on", "2027-01-15");
  await pickDate("Next pay date", "2027-01-29");
  await pressButton("See the result");
  await pressControl("radio", "4 weeks");

  // 14 shifts at $400 in place of 4 pays of $800.
  expect(getDifference()).toHaveTextContent(/\+\$2,400\.00/);
});

it("stops a chosen bill from a later date", async () => {
  await renderSimulation([]);

  await pressButton("Add a change");
  await pressButton(/Stop a bill/);
  await pressButton(/Gym/);
  await pickDate("Stops on", "2027-07-01");
  await pressButton("See the result");

  expect(getDifference()).toHaveTextContent(/\+\$560\.00/);
});

it("edits a change", async () => {
  await renderSimulation([buildPurchase(500_000)]);

  await pressButton(/Car/);
  await pressButton("Edit change");
  await fillField("Price", "3,000");
  await pressButton("See the result");

  expect(getDifference()).toHaveTextContent(/−\$3,000\.00/);
});

it("notes a change whose bill was deleted", async () => {
  await renderSimulation([buildStop(buildBill({ id: "pay-tv", name: "Pay TV" }))]);

  expect(screen.getByText(/^Pay TV is no longer in your real plan/)).toBeOnTheScreen();
});

it("keeps a simulation as notes", async () => {
  await renderSimulation([buildPurchase(500_000)]);

  await pressButton("Keep as notes");
  await fillField("Notes", "Wait until July");
  await pressButton("Save");

  expect(screen.getByText("Wait until July")).toBeOnTheScreen();
});
