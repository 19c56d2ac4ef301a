import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { getReactNativePersistence } from "firebase/auth";

import { readEnvironment } from "./constants/env";
import { createApp } from "./createApp";
import { createDataServices } from "./services/createDataServices";
import { createFirebaseClient } from "./services/firebase/createFirebaseClient";
import { nativeControls } from "./services/nativeControls";

const environment = readEnvironment();

const firebase = createFirebaseClient(
  {
    apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  getReactNativePersistence(AsyncStorage),
);

registerRootComponent(createApp({ ...createDataServices(firebase), ...nativeControls }));
