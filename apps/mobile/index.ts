import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { getReactNativePersistence } from "firebase/auth";

import { readEnvironment } from "./constants/env";
import { createApp } from "./createApp";
import type { AppServices } from "./services/AppServices";
import { createStoreBilling } from "./services/billing/createStoreBilling";
import { createDataServices } from "./services/createDataServices";
import { createDocumentExporter } from "./services/documents/createDocumentExporter";
import { createFirebaseClient } from "./services/firebase/createFirebaseClient";
import { createOpenIdProvider } from "./services/identity/createOpenIdProvider";
import { createMediaStore } from "./services/media/createMediaStore";
import { nativeControls } from "./services/nativeControls";
import { nativePhotoService } from "./services/photos/nativePhotoService";
import { createPushService } from "./services/push/createPushService";
import { createWidgetService } from "./services/widget/createWidgetService";

const environment = readEnvironment();

const firebase = createFirebaseClient(
  environment.firebase,
  getReactNativePersistence(AsyncStorage),
);

const dataServices = createDataServices(firebase);

const services: AppServices = {
  ...dataServices,
  ...nativeControls,
  documentExporter: createDocumentExporter(),
  mediaStore: createMediaStore(firebase),
  photos: nativePhotoService,
  identityProvider: environment.openId && createOpenIdProvider(environment.openId),
  billing: createStoreBilling(dataServices.backend, environment.legalUrls),
  push: createPushService(),
  widget: createWidgetService(),
};

registerRootComponent(createApp(services));
