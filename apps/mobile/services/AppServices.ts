import type { ComponentType } from "react";
import type { BackHandlerStatic, TextInputProps } from "react-native";

import type { AuthService } from "./auth/AuthService";
import type { BackendClient } from "./backend/BackendClient";
import type { Billing } from "./billing/Billing";
import type { DatePickerProps } from "./datePicker/DatePickerProps";
import type { DocumentExporter } from "./documents/DocumentExporter";
import type { IdentityProvider } from "./identity/IdentityProvider";
import type { MediaStore } from "./media/MediaStore";
import type { NetworkMonitor } from "./network/NetworkMonitor";
import type { PhotoService } from "./photos/PhotoService";
import type { PushService } from "./push/PushService";
import type { KeyValueStorage } from "./storage/KeyValueStorage";
import type { SyncTransport } from "./sync/SyncTransport";
import type { WidgetService } from "./widget/WidgetService";

/** The services that hold and sync the user's data. */
export interface DataServices {
  auth: AuthService;
  backend: BackendClient;
  syncTransport: SyncTransport;
  storage: KeyValueStorage;
  network: NetworkMonitor;
}

/** The controls that exist only on a phone. */
export interface ControlServices {
  DatePicker: ComponentType<DatePickerProps>;
  /** A text input that lifts its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  backHandler: Pick<BackHandlerStatic, "addEventListener">;
}

/** Everything through which the app reaches the outside. An entry point supplies it. */
export interface AppServices extends DataServices, ControlServices {
  documentExporter: DocumentExporter;
  mediaStore: MediaStore;
  photos: PhotoService;
  /** Null when the build configures none. */
  identityProvider: IdentityProvider | null;
  billing: Billing;
  push: PushService;
  widget: WidgetService;
}
