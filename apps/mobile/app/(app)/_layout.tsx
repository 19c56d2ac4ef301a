export { SignedInLayout as default } from "@/features/shell";

/** Puts the tabs under a screen that a link or a reminder opened, so that Back leads to Home. */
export const unstable_settings = { anchor: "(tabs)" };
