import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";

import { advanceTime } from "@test/jest/renderApp";

// Only Metro implements require.context.
jest.mock("./routeContext", () => ({
  routeContext: jest.requireActual("expo-router/testing-library").getMockContext("apps/mobile/app"),
}));
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));

// jest-expo has no working mock of these native modules.
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({}));
jest.mock("expo-notifications/build/NotificationChannelGroupManager", () => ({}));
jest.mock("expo-notifications/build/NotificationPermissionsModule", () => ({
  getPermissionsAsync: async () => ({ status: "undetermined", canAskAgain: true }),
}));
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-widgets/build/ExpoWidgets", () => ({
  Widget: jest.requireActual("@test/jest/widgetHosts").NativeIosWidget,
}));
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  AndroidWidget: jest.requireActual("@test/jest/widgetHosts").androidWidgetModule,
}));

const fetchMock = jest.fn().mockRejectedValue(new TypeError("Network request failed"));

beforeAll(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock;
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: "test-key",
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-paytide",
    EXPO_PUBLIC_FIREBASE_APP_ID: "test-app",
    EXPO_PUBLIC_TERMS_URL: "https://paytide.test/terms",
    EXPO_PUBLIC_PRIVACY_URL: "https://paytide.test/privacy",
    EXPO_PUBLIC_OIDC_CLIENT_ID: "test-client",
  });
  jest.requireActual("./index");
});

async function renderProductionEntry() {
  const [App] = jest.mocked(registerRootComponent).mock.lastCall;
  render(<App />);
  await advanceTime(1_000);
}

it("renders the sign-in screen with the production services", async () => {
  await renderProductionEntry();

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

it("offers the configured identity provider", async () => {
  await renderProductionEntry();

  expect(await screen.findByRole("button", { name: "Continue with Google" })).toBeOnTheScreen();
});

it("makes no network request before sign-in", async () => {
  await renderProductionEntry();

  expect(fetchMock).not.toHaveBeenCalled();
});
