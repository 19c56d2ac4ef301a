import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { PurchaseRecovery } from "@/features/plans";
import { ReminderTapObserver } from "@/features/reminders";
import { InviteObserver } from "@/features/sharing";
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
      <InviteObserver />
      <SyncBanner />
      {/* A covered screen recomputes its figures when it is shown, not on every edit. */}
      <Stack screenOptions={{ headerShown: false, freezeOnBlur: true }} />
      <ReminderTapObserver />
    </>
  );
}
