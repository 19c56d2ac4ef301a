import { act, screen } from "@testing-library/react-native";

import { fillField, pressButton, renderApp } from "@test/jest/renderApp";

function renderHomeAfterSkipping() {
  return renderApp("/", { settings: { setupSkipped: ["balance", "bills"] } });
}

it("resumes from Home with only the skipped steps", async () => {
  await renderHomeAfterSkipping();

  await pressButton("Continue setup");
  await pressButton("Skip");

  expect(screen.getByText("Step 2 of 2 · Bills")).toBeOnTheScreen();
});

it("returns to Home after one chosen step, which then counts as done", async () => {
  await renderHomeAfterSkipping();

  await pressButton("Starting balance");
  await fillField("Bank balance", "1000");
  await fillField("Buffer", "100");
  await pressButton("Continue");

  expect(await screen.findByText("4 of 5 steps done")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Safe to spend \$900\.00/)).toBeOnTheScreen();
});

it("keeps a balance that it cannot read, and says why", async () => {
  await renderApp("/setup?step=balance");

  await fillField("Bank balance", "12.345");
  await pressButton("Continue");

  expect(screen.getByRole("alert")).toHaveTextContent(/two digits|decimal/);
  expect(screen.getByLabelText("Bank balance")).toHaveDisplayValue("12.345");
});

it("asks before Skip discards typed text", async () => {
  await renderApp("/setup?step=balance");

  await fillField("Bank balance", "1000");
  await pressButton("Skip");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

it("goes to the previous step on Android's back button", async () => {
  const addEventListener = jest.fn().mockReturnValue({ remove: jest.fn() });
  await renderApp("/setup", { services: { backHandler: { addEventListener } } });
  await pressButton("Skip");

  await act(async () => addEventListener.mock.lastCall?.[1]());

  expect(screen.getByText("Step 1 of 5 · Starting balance")).toBeOnTheScreen();
});

it("hides the card on request", async () => {
  await renderHomeAfterSkipping();

  await pressButton("Hide setup steps");

  expect(screen.queryByText("Finish setup")).toBeNull();
});
