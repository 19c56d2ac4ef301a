// The library's JavaScript runs for real. Only its native modules are replaced. Under
// jest-expo it takes its Expo Go path, and prints the warning that it prints there.
import { Platform } from "react-native";

import { createPushService } from "./createPushService";

jest.mock("expo-modules-core", () => {
  const actual = jest.requireActual("expo-modules-core");
  const nativeModule = new Proxy<Record<string, jest.Mock>>(
    { addListener: jest.fn(() => ({ remove: jest.fn() })) },
    { get: (methods, name: string) => (methods[name] ??= jest.fn(async () => undefined)) },
  );
  return {
    ...actual,
    requireNativeModule: (name: string) =>
      /Notification|PushToken|Badge/.test(name) ? nativeModule : actual.requireNativeModule(name),
  };
});

const nativeModule: Record<string, jest.Mock> = jest
  .requireMock("expo-modules-core")
  .requireNativeModule("ExpoNotificationScheduler");

function buildResponse(route: string) {
  return { notification: { request: { content: { data: { route } } } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getLastNotificationResponse.mockReturnValue(null);
});

it("schedules a notification for its time, under its own id", async () => {
  const text = { title: "Rent due today", body: "$300.00" };

  await createPushService().schedule({
    ...text,
    id: "reminder-1",
    fireTime: 1_800_000_000_000,
    route: "/bill/rent",
  });

  expect(nativeModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    "reminder-1",
    { ...text, sound: true, data: { route: "/bill/rent" } },
    { type: "date", timestamp: 1_800_000_000_000, channelId: "reminders" },
  );
});

it("cancels a notification by its id", async () => {
  await createPushService().cancel("reminder-1");

  expect(nativeModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith("reminder-1");
});

it("clears pending and delivered notifications", async () => {
  await createPushService().clear();

  expect(nativeModule.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(nativeModule.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it("registers by prompting for permission, without a push token", async () => {
  nativeModule.requestPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: false });

  const permission = await createPushService().register();

  expect(permission).toEqual({ status: "denied", canAskAgain: false });
  expect(nativeModule.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

it("creates a channel on Android only", async () => {
  await createPushService().register();

  const channelIds = nativeModule.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ["reminders"], ios: [] }));
});

it("reports and consumes the tap that launched the app", () => {
  nativeModule.getLastNotificationResponse.mockReturnValue(buildResponse("/forecast"));
  const onTap = jest.fn();

  createPushService().observeTaps(onTap);

  expect(onTap.mock.calls).toEqual([["/forecast"]]);
  expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
});

it("reports a tap while the app is running", () => {
  const onTap = jest.fn();
  createPushService().observeTaps(onTap);
  const listeners = Object.fromEntries(nativeModule.addListener.mock.calls);

  listeners.onDidReceiveNotificationResponse(buildResponse("/set-aside/holiday"));

  expect(onTap.mock.calls).toEqual([["/set-aside/holiday"]]);
});

it("shows a notification that fires while the app is open", async () => {
  createPushService();
  const listeners = Object.fromEntries(nativeModule.addListener.mock.calls);

  await listeners.onHandleNotification({ id: "reminder-1", ...buildResponse("/forecast") });

  expect(nativeModule.handleNotificationAsync).toHaveBeenCalledWith(
    "reminder-1",
    expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
  );
});
