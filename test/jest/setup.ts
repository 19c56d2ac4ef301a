import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 10_000 });

// react-native-switch omits this option from its animations.
const SWITCH_WARNING_PREFIX = "Animated: `useNativeDriver` was not specified.";
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith(SWITCH_WARNING_PREFIX)) {
    logWarning(message, ...details);
  }
};

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
// Expo Router's testing library installs Reanimated's own mock, which omits this hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomBytes: (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount)),
}));
