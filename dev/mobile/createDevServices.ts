import AsyncStorage from "@react-native-async-storage/async-storage";
import { browserLocalPersistence, getReactNativePersistence } from "firebase/auth";
import { Platform } from "react-native";

import type { AppServices } from "@/services/AppServices";
import { createDataServices } from "@/services/createDataServices";
import { createDocumentExporter } from "@/services/documents/createDocumentExporter";
import { createFirestoreMedia } from "@/services/media/createFirestoreMedia";
import { createMediaStore } from "@/services/media/createMediaStore";
import { nativeControls } from "@/services/nativeControls";
import { nativePhotoService } from "@/services/photos/nativePhotoService";
import { createPushService } from "@/services/push/createPushService";

import { FakeBilling } from "../../test/fakes/FakeBilling";
import { browserControls } from "../fakes/browserControls";
import { browserDocumentExporter } from "../fakes/browserDocumentExporter";
import { browserPhotoService } from "../fakes/browserPhotoService";
import { createBrowserPushService } from "../fakes/createBrowserPushService";
import { createMemoryMediaStore } from "../fakes/createMemoryMediaStore";
import { emulatorIdentityProvider } from "../fakes/emulatorIdentityProvider";
import { FakeWidgetService } from "../fakes/FakeWidgetService";
import { connectEmulators } from "./connectEmulators";

/** Returns the real services on the emulators, with stand-ins for what Expo Go or a browser lacks. */
export function createDevServices(): AppServices {
  const isBrowser = Platform.OS === "web";
  const firebase = connectEmulators(
    isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  );
  const dataServices = createDataServices(firebase);
  return {
    ...dataServices,
    ...(isBrowser ? browserControls : nativeControls),
    documentExporter: isBrowser ? browserDocumentExporter : createDocumentExporter(),
    mediaStore: isBrowser
      ? createMemoryMediaStore(createFirestoreMedia(firebase))
      : createMediaStore(firebase),
    photos: isBrowser ? browserPhotoService : nativePhotoService,
    identityProvider: emulatorIdentityProvider,
    billing: new FakeBilling(dataServices.backend),
    push: isBrowser ? createBrowserPushService() : createPushService(),
    widget: new FakeWidgetService(),
  };
}
