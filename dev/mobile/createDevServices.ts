import AsyncStorage from "@react-native-async-storage/async-storage";
import { browserLocalPersistence, getReactNativePersistence } from "firebase/auth";
import { Platform } from "react-native";

import type { AppServices } from "@/services/AppServices";
import { createDataServices } from "@/services/createDataServices";
import { nativeControls } from "@/services/nativeControls";

import { browserControls } from "../fakes/browserControls";
import { connectEmulators } from "./connectEmulators";

/** Returns the real services on the emulators, with stand-ins for what Expo Go or a browser lacks. */
export function createDevServices(): AppServices {
  const isBrowser = Platform.OS === "web";
  const firebase = connectEmulators(
    isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  );
  return {
    ...createDataServices(firebase),
    ...(isBrowser ? browserControls : nativeControls),
  };
}
