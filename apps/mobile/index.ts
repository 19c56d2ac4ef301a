import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { getReactNativePersistence } from "firebase/auth";

import { readEnvironment } from "./constants/env";
import { createApp } from "./createApp";
import type { AppServices } from "./services/AppServices";
import { createDataServices } from "./services/createDataServices";
import { createDocumentExporter } from "./services/documents/createDocumentExporter";
import { createFirebaseClient } from "./services/firebase/createFirebaseClient";
import { createMediaStore } from "./services/media/createMediaStore";
import { nativeControls } from "./services/nativeControls";
import { nativePhotoService } from "./services/photos/nativePhotoService";

const environment = readEnvironment();

const firebase = createFirebaseClient(
  {
    apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  getReactNativePersistence(AsyncStorage),
);

const services: AppServices = {
  ...createDataServices(firebase),
  ...nativeControls,
  documentExporter: createDocumentExporter(),
  mediaStore: createMediaStore(firebase),
  photos: nativePhotoService,
};

registerRootComponent(createApp(services));
