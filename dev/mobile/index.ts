import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { createApp } from "@/createApp";

import { createDevServices } from "./createDevServices";
import { preserveCoveredScreenLayout } from "./preserveCoveredScreenLayout";

if (Platform.OS === "web") {
  preserveCoveredScreenLayout();
}

registerRootComponent(createApp(createDevServices()));
