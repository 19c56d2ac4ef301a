import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { BackHandler } from "react-native";

import type { ControlServices } from "./AppServices";
import { NativeDatePicker } from "./datePicker/NativeDatePicker";

export const nativeControls: ControlServices = {
  DatePicker: NativeDatePicker,
  SheetTextInput: BottomSheetTextInput,
  backHandler: BackHandler,
};
