import { fireEvent, screen } from "@testing-library/react-native";

import { buildBill, buildBudgetData } from "@test/builders";
import { OWNER } from "@test/fakes/createSyncServices";
import { advanceTime, fillField, pickDate, pressButton, renderApp } from "@test/jest/renderApp";

describe.each([
  { component: "FormScreen", openLabels: ["Add bill", "Rent"], closeLabel: "Back" },
  { component: "FormSheet", openLabels: ["Rent"], closeLabel: "Close" },
])("$component", ({ openLabels, closeLabel }) => {
  async function openRentForm() {
    const services = await renderApp("/bills");
    for (const label of openLabels) {
      await pressButton(label);
    }
    await fillField("Amount", "300");
    return services;
  }

  it("saves one record for a double tap on Save", async () => {
    const { server } = await openRentForm();
    await pickDate("Next due date", "2027-01-14");
    const saveButton = screen.getByRole("button", { name: "Save" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(1_000);

    expect(server.getBudgetData(OWNER.id).bills).toMatchObject([{ name: "Rent", amount: 30_000 }]);
  });

  it("keeps the input after Keep editing", async () => {
    await openRentForm();

    await pressButton(closeLabel);
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("300");
  });

  it("closes after Discard", async () => {
    await openRentForm();

    await pressButton(closeLabel);
    await pressButton("Discard");

    expect(screen.queryByLabelText("Amount")).not.toBeOnTheScreen();
    expect(screen.getByText("No bills yet")).toBeOnTheScreen();
  });

  it("closes without a question when nothing was entered", async () => {
    await renderApp("/bills");
    await pressButton(openLabels[0]);

    await pressButton(closeLabel);

    expect(screen.queryByText("Discard your changes?")).not.toBeOnTheScreen();
    expect(screen.queryByLabelText("Amount")).not.toBeOnTheScreen();
  });
});

describe("a prefilled amount", () => {
  async function openAmountField() {
    const budgetData = buildBudgetData({ bills: [buildBill({ amount: 369_000 })] });
    await renderApp("/bill/rent/edit", { budgetData });
    return screen.getByLabelText("Amount");
  }

  function queryGroupedText() {
    return screen.queryByText(/^\d,\d{3}\.00$/, { includeHiddenElements: true });
  }

  it("shows thousands separators", async () => {
    await openAmountField();

    expect(queryGroupedText()).toHaveTextContent("3,690.00");
  });

  it("is edited without separators", async () => {
    const field = await openAmountField();

    fireEvent(field, "focus");

    expect(queryGroupedText()).toBeNull();
    expect(field).toHaveDisplayValue("3690.00");
  });

  it("stays as typed once it is replaced", async () => {
    await openAmountField();

    await fillField("Amount", "4100.00");

    expect(queryGroupedText()).toBeNull();
  });
});

describe("an invalid form", () => {
  async function submitRentWithoutDate(amountText: string) {
    await renderApp("/bills");
    await pressButton("Rent");
    await fillField("Amount", amountText);
    await pressButton("Save");
  }

  it("shows a toast when only a picker is invalid", async () => {
    await submitRentWithoutDate("300");

    expect(screen.getByText("Check the fields marked in red.")).toBeOnTheScreen();
  });

  it("shows no toast over a text field's error", async () => {
    await submitRentWithoutDate("1.2.3");

    expect(screen.getByText(/^Use only one decimal point/)).toBeOnTheScreen();
    expect(screen.queryByText("Check the fields marked in red.")).not.toBeOnTheScreen();
  });
});
