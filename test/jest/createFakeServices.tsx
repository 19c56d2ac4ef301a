import { BackHandler, TextInput } from "react-native";

import type { DatePickerProps } from "@/services/datePicker/DatePickerProps";
import { createMemoryMediaStore } from "@dev/fakes/createMemoryMediaStore";
import { FakePushService } from "@dev/fakes/FakePushService";
import { FakeWidgetService } from "@dev/fakes/FakeWidgetService";

import { createFakePhotoService } from "../fakes/createFakePhotoService";
import { createSyncServices } from "../fakes/createSyncServices";
import { FakeBilling } from "../fakes/FakeBilling";
import { FakeDocumentExporter } from "../fakes/FakeDocumentExporter";

function FakeDatePicker({ label, onChange, onClose }: DatePickerProps) {
  function selectDate(date: string) {
    onChange(date);
    onClose();
  }
  return <TextInput aria-label={label} onChangeText={selectDate} />;
}

export type FakeAccount = Parameters<typeof createSyncServices>[0];

export function createFakeServices(account: FakeAccount = {}) {
  const dataServices = createSyncServices(account);
  return {
    ...dataServices,
    DatePicker: FakeDatePicker,
    SheetTextInput: TextInput,
    backHandler: BackHandler,
    documentExporter: new FakeDocumentExporter(),
    mediaStore: createMemoryMediaStore(),
    photos: createFakePhotoService(),
    identityProvider: null,
    billing: new FakeBilling(dataServices.backend),
    push: new FakePushService(),
    widget: new FakeWidgetService(),
  };
}
