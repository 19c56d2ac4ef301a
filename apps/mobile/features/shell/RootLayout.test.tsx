import { screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { AppText } from "@/components/ui";
import { emitAppState } from "@test/jest/emitAppState";
import { pressButton, renderApp } from "@test/jest/renderApp";

const mockHomeScreen = jest.fn();

jest.mock("@/app/(app)/(tabs)/index", () => ({
  __esModule: true,
  default: () => mockHomeScreen(),
}));

async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  await emitAppState(appState);
}

beforeEach(() => {
  AppState.currentState = "active";
  mockHomeScreen.mockReturnValue(<AppText>Home content</AppText>);
});

describe("the app-switcher cover", () => {
  it.each(["inactive", "background"])("shows while the app is %s", async (appState) => {
    await renderApp("/");

    await setAppState(appState);

    expect(screen.getByTestId("app-switcher-cover")).toBeOnTheScreen();
  });

  it("is removed when the app is active again", async () => {
    await renderApp("/");
    await setAppState("background");

    await setAppState("active");

    expect(screen.queryByTestId("app-switcher-cover")).not.toBeOnTheScreen();
  });
});

describe("the crash screen", () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => {});
    mockHomeScreen.mockImplementation(() => {
      throw new Error("Render failed");
    });
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  it("replaces a screen that throws, without the error's message", async () => {
    await renderApp("/");

    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    expect(screen.queryByText(/Render failed/)).not.toBeOnTheScreen();
  });

  it("reopens the app on Try again", async () => {
    await renderApp("/");
    mockHomeScreen.mockReturnValue(<AppText>Home content</AppText>);

    await pressButton("Retry");

    expect(await screen.findByText("Home content")).toBeOnTheScreen();
  });
});
