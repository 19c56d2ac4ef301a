import { verifyPurchaseContract } from "@paytide/shared";
import { screen } from "@testing-library/react-native";

import { OWNER } from "@test/fakes/createSyncServices";
import { buildGarageData, buildTrip } from "@test/garageBuilders";
import { fillField, pressButton, pressControl, renderApp } from "@test/jest/renderApp";

const SUMMARY_ROUTE = "/garage/ute/logbook/logbook";
const withoutLogbook = buildGarageData({ logbooks: [], trips: [] });

describe("a fill-up that a free user logs as an expense", () => {
  async function addFillUp() {
    const { server } = await renderApp("/garage/ute", { budgetData: withoutLogbook });
    await pressButton("Add fill-up");
    await fillField("Cost", "96.50");
    await fillField("Litres", "50");
    await fillField("Odometer", "50,600");
    await pressControl("switch", "Log as an expense");
    await pressButton("Save");
    return { listTransactions: () => server.getBudgetData(OWNER.id)?.transactions };
  }

  async function toggleExpense() {
    await pressButton(/^50 L/);
    await pressControl("switch", "Log as an expense");
    await pressButton("Save");
  }

  it("stays one expense when its cost is edited", async () => {
    const { listTransactions } = await addFillUp();

    await pressButton(/^50 L/);
    await fillField("Cost", "99");
    await pressButton("Save");

    expect(listTransactions()).toMatchObject([{ amount: 9_900, category: "Fuel" }]);
  });

  it("can be taken out of the budget and put back", async () => {
    const { listTransactions } = await addFillUp();

    await toggleExpense();
    const transactionsWhileOff = listTransactions();
    await toggleExpense();

    expect(transactionsWhileOff).toEqual([]);
    expect(listTransactions()).toMatchObject([{ amount: 9_650 }]);
  });
});

it("adds a service to the history", async () => {
  await renderApp("/garage/ute", { budgetData: withoutLogbook });

  await pressControl("radio", "Service");
  await pressButton("Add service");
  await fillField("What was done", "New tyres");
  await fillField("Cost", "1,260");
  await fillField("Odometer", "50600");
  await pressButton("Save");

  expect(screen.getByRole("button", { name: /^New tyres/ })).toHaveTextContent(/\$1,260\.00/);
});

describe("the logbook", () => {
  it("opens the paywall for a free user", async () => {
    await renderApp("/garage/ute", { budgetData: withoutLogbook });

    await pressControl("radio", "Logbook");
    await pressButton("Start a logbook with Plus");

    expect(screen.getByText("Keep a logbook for tax time")).toBeOnTheScreen();
  });

  it("continues to the start form after a purchase", async () => {
    const { backend, server } = await renderApp("/garage/ute", { budgetData: withoutLogbook });
    backend.setHandler(verifyPurchaseContract, async () => {
      server.setTier(OWNER.id, "plus", "2027-02-11T02:00:00.000Z");
      return { tier: "plus" as const };
    });
    await pressControl("radio", "Logbook");
    await pressButton("Start a logbook with Plus");

    await pressButton("Subscribe to Plus");

    expect(await screen.findByRole("button", { name: "Start logbook" })).toBeOnTheScreen();
  });

  it("asks before it saves a trip whose end reading has an extra digit", async () => {
    const { server } = await renderApp("/garage/ute", {
      tier: "plus",
      budgetData: buildGarageData(),
    });
    await pressButton("Add trip");
    await fillField("End reading", "502400");
    await fillField("Purpose", "Depot");

    await pressButton("Save");

    expect(screen.getByText("Was this trip 452,200 km?")).toBeOnTheScreen();
    expect(server.getBudgetData(OWNER.id)?.trips).toHaveLength(1);
  });

  it("is completed with a closing reading on its last day", async () => {
    await renderApp("/garage/ute", {
      tier: "plus",
      budgetData: buildGarageData(),
      today: "2027-03-28",
    });

    await pressButton("Complete");
    await fillField("Closing reading", "50,400");
    await pressButton("Complete logbook");

    expect(screen.getByText("25%")).toBeOnTheScreen();
  });

  it("keeps its trips when it is abandoned", async () => {
    const { server } = await renderApp(SUMMARY_ROUTE, {
      tier: "plus",
      budgetData: buildGarageData(),
    });

    await pressButton(/^Abandon logbook/);

    expect(server.getBudgetData(OWNER.id)).toMatchObject({
      logbooks: [{ status: "abandoned" }],
      trips: [{ id: "siteVisit" }],
    });
  });

  it("is shared as CSV", async () => {
    const { documentExporter } = await renderApp(SUMMARY_ROUTE, {
      tier: "plus",
      budgetData: buildGarageData(),
    });

    await pressButton("Export");
    await pressControl("radio", "CSV");
    await pressButton("Share");

    expect(documentExporter.exportedFiles[0]?.text).toContain(
      "50100,50200,100,Business,Site visit",
    );
  });

  it("cannot be exported while trips overlap", async () => {
    const budgetData = buildGarageData({ trips: [buildTrip(), buildTrip({ id: "duplicate" })] });

    await renderApp(SUMMARY_ROUTE, { tier: "plus", budgetData });

    expect(screen.getByText("Fix 2 trips before you export")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Export" })).toBeDisabled();
  });
});

it("returns to the garage after a vehicle is deleted", async () => {
  await renderApp("/garage", { tier: "plus", budgetData: buildGarageData() });
  await pressButton(/^Work ute/);
  await pressButton("Edit vehicle");

  await pressButton("Delete vehicle");
  await pressButton("Delete");

  expect(screen.getByText("See what your car really costs")).toBeOnTheScreen();
});
