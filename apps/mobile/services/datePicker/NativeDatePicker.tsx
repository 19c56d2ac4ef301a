import type { IsoDate } from "@paytide/shared";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Platform } from "react-native";

import { colors } from "@/theme";

import type { DatePickerProps } from "./DatePickerProps";

const MONDAY = 1;

/** Pickers work in the device's time zone. Noon exists on every day, whatever daylight saving does. */
function toDeviceNoon(date: IsoDate): Date {
  return new Date(`${date}T12:00:00`);
}

function fromDeviceDate(date: Date): IsoDate {
  const utcTime = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(utcTime).toISOString().slice(0, 10);
}

function AndroidDateDialog(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      firstDayOfWeek: MONDAY,
      value: toDeviceNoon(props.value),
      minimumDate: toDeviceNoon(props.minDate),
      maximumDate: toDeviceNoon(props.maxDate),
      onValueChange: (_event, date) => {
        props.onChange(fromDeviceDate(date));
        props.onClose();
      },
      onDismiss: props.onClose,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

/** Stays open after a change, because the month and year wheels report changes too. */
function IosInlineCalendar(props: DatePickerProps): ReactElement {
  // iOS reports no change for a tap on the highlighted day, so an empty field takes it on opening.
  const selectInitialDate = useEffectEvent(() => props.onChange(props.value));
  useEffect(() => {
    selectInitialDate();
  }, []);

  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale="en-AU"
      themeVariant="dark"
      accentColor={colors.accent}
      accessibilityLabel={props.label}
      value={toDeviceNoon(props.value)}
      minimumDate={toDeviceNoon(props.minDate)}
      maximumDate={toDeviceNoon(props.maxDate)}
      onValueChange={(_event, date) => props.onChange(fromDeviceDate(date))}
    />
  );
}

export const NativeDatePicker = Platform.OS === "android" ? AndroidDateDialog : IosInlineCalendar;
