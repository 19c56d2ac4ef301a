export { CrashScreen, UnknownLinkScreen } from "./FallbackScreens";
export { RootLayout } from "./RootLayout";
export { SignedInLayout } from "./SignedInLayout";
export { TabsLayout } from "./TabsLayout";
