import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { PurchaseRecovery } from "@/features/plans";
import { useSessionStatus } from "@/store";

import { FirstSyncScreen } from "./FirstSyncScreen";
import { SyncBanner } from "./SyncBanner";

export function SignedInLayout(): ReactElement {
  if (useSessionStatus() === "firstSync") {
    return <FirstSyncScreen />;
  }
  return (
    <>
      <PurchaseRecovery />
      <SyncBanner />
      <Stack screenOptions={{ headerShown: false }} />
    </>
  );
}
