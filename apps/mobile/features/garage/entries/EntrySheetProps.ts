import type { Vehicle, VehicleEntry } from "@paytide/shared";

import type { EntryFormContext } from "./entryForms";

export interface EntrySheetProps<Entry extends VehicleEntry> extends EntryFormContext<Entry> {
  vehicle: Vehicle;
  onClose: () => void;
}
