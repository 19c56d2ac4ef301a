import { ExpoRoot } from "expo-router";
import type { ComponentType } from "react";

import { routeContext } from "./routeContext";
import type { AppServices } from "./services/AppServices";
import { ServicesProvider } from "./services/ServicesProvider";

/** Returns the root component. Each entry point passes its own `services`. */
export function createApp(services: AppServices): ComponentType {
  return function App() {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routeContext} />
      </ServicesProvider>
    );
  };
}
