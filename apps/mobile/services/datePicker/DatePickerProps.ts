import type { IsoDate } from "@paytide/shared";

/** A date picker is mounted under its field for as long as it is open. */
export interface DatePickerProps {
  label: string;
  value: IsoDate;
  minDate: IsoDate;
  maxDate: IsoDate;
  onChange: (date: IsoDate) => void;
  onClose: () => void;
}
