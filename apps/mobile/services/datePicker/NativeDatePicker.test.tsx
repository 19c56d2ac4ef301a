import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeDatePicker } from "./NativeDatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.requireActual("react-native").View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker() {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <NativeDatePicker
      label="Due date calendar"
      value="2027-01-14"
      minDate="2027-01-11"
      maxDate="2027-12-31"
      {...callbacks}
    />,
  );
  return callbacks;
}

const isAndroid = Platform.OS === "android";

/** Returns the options of Android's dialog, or the props of the iOS calendar. */
function getNativeOptions() {
  return isAndroid
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    : screen.getByLabelText("Due date calendar").props;
}

it("opens on the field's date, within its limits", () => {
  renderPicker();

  expect(getNativeOptions()).toMatchObject({
    value: new Date(2027, 0, 14, 12),
    minimumDate: new Date(2027, 0, 11, 12),
    maximumDate: new Date(2027, 11, 31, 12),
  });
});

it.each([0, 23])("reports the device's date for a selection at hour %i", (hour) => {
  const { onChange } = renderPicker();

  getNativeOptions().onValueChange({}, new Date(2027, 1, 28, hour));

  expect(onChange).toHaveBeenLastCalledWith("2027-02-28");
});

if (isAndroid) {
  it("closes after a selection", () => {
    const { onClose } = renderPicker();

    getNativeOptions().onValueChange({}, new Date(2027, 1, 28));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("closes without a change when the dialog is cancelled", () => {
    const { onChange, onClose } = renderPicker();

    getNativeOptions().onDismiss();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
} else {
  it("stays open after a selection", () => {
    const { onClose } = renderPicker();

    getNativeOptions().onValueChange({}, new Date(2027, 1, 28));

    expect(onClose).not.toHaveBeenCalled();
  });

  it("selects the highlighted date on opening", () => {
    const { onChange } = renderPicker();

    expect(onChange.mock.calls).toEqual([["2027-01-14"]]);
  });
}
