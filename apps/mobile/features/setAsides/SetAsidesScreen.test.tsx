import { act, fireEvent, screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildBill, buildBudgetData, buildIncomeSource, buildSetAside } from "@test/builders";
import {
  advanceTime,
  fillField,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
} from "@test/jest/renderApp";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(),
}));

const HOLIDAY = buildSetAside({ saved: 20_000, savedInAccountAmount: 20_000 });
const REGO = buildBill({
  id: "rego",
  name: "Rego",
  amount: 86_000,
  frequency: "yearly",
  nextDue: "2027-02-01",
});

async function renderSetAsides(
  records: Parameters<typeof buildBudgetData>[0] = { setAsides: [HOLIDAY] },
  today?: string,
) {
  const budgetData = buildBudgetData({ incomeSources: [buildIncomeSource()], ...records });
  const { server, syncTransport } = await renderApp("/set-asides", { budgetData, today });
  return {
    applyEdits: jest.spyOn(syncTransport, "applyEdits"),
    async getSyncedSetAsides() {
      await advanceTime(1_000);
      return server.getBudgetData("owner").setAsides;
    },
  };
}

/** The bar is 156 points tall, so 39 points are a quarter of the target. */
async function dragWater(
  translations: number[],
  { gesture = "handle-drag", finalState = State.END as State } = {},
) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`${gesture}-holiday`), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      ...translations.map((translationY) => ({ translationY })),
      { state: finalState },
    ]),
  );
  await advanceTime(1_000);
}

describe("dragging the water", () => {
  it.each(["handle-drag", "long-press-drag"])("makes one edit when a %s ends", async (gesture) => {
    const { applyEdits } = await renderSetAsides();

    await dragWater([-10, -20, -39], { gesture });

    const actions = applyEdits.mock.calls.flatMap(([request]) => request.actions);
    expect(actions.flatMap(({ edits }) => edits)).toMatchObject([
      { recordId: "holiday", fields: { saved: 35_000, savedInAccountAmount: 35_000 } },
    ]);
  });

  it.each([
    [-900, 60_000],
    [900, 0],
  ])("limits a drag of %i points to %i cents", async (translation, saved) => {
    const { getSyncedSetAsides } = await renderSetAsides();

    await dragWater([translation]);

    expect(await getSyncedSetAsides()).toMatchObject([{ saved }]);
  });

  it("gives a haptic tick at the start and for each new amount", async () => {
    await renderSetAsides();
    jest.mocked(selectionAsync).mockClear();

    await dragWater([-39, -39.2, -78]);

    expect(selectionAsync).toHaveBeenCalledTimes(3);
  });

  it("saves nothing when the system cancels the drag", async () => {
    const { applyEdits } = await renderSetAsides();

    await dragWater([-39], { finalState: State.CANCELLED });

    expect(applyEdits).not.toHaveBeenCalled();
    expect(screen.getByText("$200")).toBeOnTheScreen();
  });
});

describe("changing the amount without a drag", () => {
  it.each([
    ["increment", 22_000],
    ["decrement", 18_000],
  ])("handles the %s accessibility action", async (actionName, saved) => {
    const { getSyncedSetAsides } = await renderSetAsides();

    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
      nativeEvent: { actionName },
    });

    expect(await getSyncedSetAsides()).toMatchObject([{ saved }]);
  });

  it("counts both of two quick taps", async () => {
    const { getSyncedSetAsides } = await renderSetAsides();

    fireEvent.press(screen.getByLabelText("Add $20 to Holiday"));
    fireEvent.press(screen.getByLabelText("Add $20 to Holiday"));

    expect(await getSyncedSetAsides()).toMatchObject([
      { saved: 24_000, savedInAccountAmount: 24_000 },
    ]);
  });

  it("reserves a typed amount in this account", async () => {
    const { getSyncedSetAsides } = await renderSetAsides();

    await pressButton(/^\$200/);
    await fillField("Put aside so far", "312.50");
    await pressButton("Save");

    expect(await getSyncedSetAsides()).toMatchObject([
      { saved: 31_250, savedInAccountAmount: 31_250 },
    ]);
  });
});

describe("managing set-asides", () => {
  it("asks where the money is kept before it saves a new one", async () => {
    const { getSyncedSetAsides } = await renderSetAsides({});

    await pressButton("Add a set-aside");
    await fillField("Name", "Holiday");
    await fillField("Target", "600");
    await pickDate("Due date", "2027-01-21");
    await fillField("Put aside so far", "200");
    await pressButton("Save");
    expect(screen.getByText("Choose where this money is kept.")).toBeOnTheScreen();
    await pressControl("radio", "Another account");
    await pressButton("Save");

    expect(await getSyncedSetAsides()).toMatchObject([{ saved: 20_000, savedInAccountAmount: 0 }]);
  });

  it("creates a linked set-aside from a suggestion", async () => {
    const { getSyncedSetAsides } = await renderSetAsides({ bills: [REGO] });

    await pressButton(/Rego/);
    await pressButton("Save");

    expect(await getSyncedSetAsides()).toMatchObject([
      { billId: "rego", dueDate: "2027-02-01", target: 86_000 },
    ]);
  });

  it("takes the due date of the bill that it is linked to", async () => {
    const { getSyncedSetAsides } = await renderSetAsides({ bills: [REGO], setAsides: [HOLIDAY] });

    await pressButton("Edit Holiday");
    await pressButton("Linked bill: No bill");
    await pressButton(/Rego/);
    await pressButton("Save");

    expect(await getSyncedSetAsides()).toMatchObject([
      { name: "Holiday", billId: "rego", dueDate: "2027-02-01" },
    ]);
  });

  it("finds the bill to link by searching a long list", async () => {
    const rents = Array.from({ length: 60 }, (_, index) => buildBill({ id: `rent-${index}` }));
    await renderSetAsides({ bills: [...rents, REGO], setAsides: [HOLIDAY] });
    await pressButton("Edit Holiday");
    await pressButton("Linked bill: No bill");
    expect(screen.getByText("Search to find 22 more.")).toBeOnTheScreen();

    await fillField("Search", "rego");
    await pressButton(/Rego/);

    expect(screen.getByLabelText("Linked bill: Rego")).toBeOnTheScreen();
  });

  it("restarts once its bill is paid", async () => {
    const setAsides = [{ ...HOLIDAY, name: "Rego", billId: "rego", dueDate: "2027-02-01" }];
    const { getSyncedSetAsides } = await renderSetAsides(
      { bills: [REGO], setAsides },
      "2027-02-02",
    );

    await pressButton("Restart Rego");

    expect(await getSyncedSetAsides()).toMatchObject([{ dueDate: "2028-02-01", saved: 0 }]);
  });

  it.each([
    [/Close set-aside/, [{ isClosed: true }]],
    [/Delete set-aside/, []],
  ])("handles %s", async (buttonName, expectedSetAsides) => {
    const { getSyncedSetAsides } = await renderSetAsides();

    await pressButton("Edit Holiday");
    await pressButton(buttonName);

    expect(await getSyncedSetAsides()).toMatchObject(expectedSetAsides);
  });
});
