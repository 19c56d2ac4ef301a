// Each preset resolves its own platform's service, and runs that library's JavaScript for real.
import type { WidgetFigures } from "@paytide/shared";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppRegistry, Platform } from "react-native";

import { ANDROID_WIDGET_INFO, readAndroidWidget, readIosWidget } from "@test/jest/widgetHosts";

import { createWidgetService } from "./createWidgetService";

jest.mock("expo-widgets/build/ExpoWidgets", () => ({
  Widget: jest.requireActual("@test/jest/widgetHosts").NativeIosWidget,
}));
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  AndroidWidget: jest.requireActual("@test/jest/widgetHosts").androidWidgetModule,
}));

const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockReturnValue();

const figures: WidgetFigures = {
  amountText: "$733.10",
  statusLevel: "green",
  noteText: "Keep $401 of this for bills on 3 Feb",
  hasLaterShortfall: true,
  cycleText: "9 days to payday",
  elapsedFraction: 0.25,
};
const entries = [
  { startTime: Date.parse("2027-01-11"), content: figures },
  { startTime: Date.parse("2027-01-12"), content: { ...figures, amountText: "$650.00" } },
  { startTime: Date.parse("2027-01-13"), content: { message: "Open Paytide" } },
];

const readWidget = Platform.OS === "ios" ? readIosWidget : readAndroidWidget;

/** Moves the clock with the app closed. Android redraws through its periodic headless task. */
async function advanceToDate(date: string) {
  jest.setSystemTime(new Date(date));
  for (const [, getTask] of registerHeadlessTask.mock.calls) {
    await getTask()({ ...ANDROID_WIDGET_INFO, widgetAction: "WIDGET_UPDATE" });
  }
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-11T02:00Z") });
  registerHeadlessTask.mockClear();
  await AsyncStorage.clear();
});

it("draws the amount, the later shortfall and the elapsed bar", async () => {
  await createWidgetService().setEntries(entries);
  await jest.advanceTimersByTimeAsync(0);

  expect(readWidget()).toEqual({
    texts: ["Safe to spend", "$733.10", "Keep $401 of this for bills on 3 Feb", "9 days to payday"],
    elapsedFraction: 0.25,
  });
});

it("draws tomorrow's amount without the app", async () => {
  await createWidgetService().setEntries(entries);

  await advanceToDate("2027-01-12");

  expect(readWidget().texts).toContain("$650.00");
});

it("draws a message without a figure or a bar", async () => {
  await createWidgetService().setEntries(entries);

  await advanceToDate("2027-03-01");

  expect(readWidget()).toEqual({ texts: ["Safe to spend", "Open Paytide"] });
});

it("draws its name before the app has stored an entry", async () => {
  createWidgetService();

  await advanceToDate("2027-01-12");

  expect(readWidget()).toEqual({ texts: expect.arrayContaining(["Safe to spend"]) });
});
