import { REMINDER_ITEM_SEARCHES, type ReminderItem } from "@paytide/shared";
import { useEffect, useState } from "react";

import { deferSteps } from "@/services/deferSteps";
import { useServices } from "@/services/ServicesProvider";
import {
  useCashflowData,
  useForegroundEffect,
  useSessionStatus,
  useToday,
  useUserSettings,
} from "@/store";

import { ReminderScheduler } from "./ReminderScheduler";
import { usePushPermission } from "./usePushPermission";

function logSchedulingError(error: unknown): void {
  console.warn("Scheduling reminders failed", error);
}

/** Reschedules notifications after each edit and sync. It must stay mounted while signed out. */
export function ReminderSync(): null {
  const { push, storage } = useServices();
  const [scheduler] = useState(() => new ReminderScheduler(push, storage));
  const sessionStatus = useSessionStatus();
  const budgetData = useCashflowData();
  const settings = useUserSettings();
  const today = useToday();
  const { data: permission, dataUpdatedAt: permissionReadTime, refetch } = usePushPermission();

  // Each return to the app changes `permissionReadTime`, which also retries a failed update.
  useForegroundEffect(refetch);

  useEffect(() => {
    if (sessionStatus === "signedOut") {
      scheduler.clearNotifications().catch(logSchedulingError);
    }
  }, [scheduler, sessionStatus]);

  useEffect(() => {
    if (sessionStatus === "loading" || sessionStatus === "signedOut") {
      return undefined;
    }
    // During a first sync `budgetData` is empty, which clears the previous budget's notifications.
    const { budget } = budgetData;
    let items: ReminderItem[] = [];
    const searchSteps = REMINDER_ITEM_SEARCHES.map((searchItems) => () => {
      items = items.concat(searchItems(budgetData, { ...settings, today }));
    });
    return deferSteps([
      ...searchSteps,
      () => scheduler.updateNotifications({ budget, settings, items }).catch(logSchedulingError),
    ]);
  }, [scheduler, sessionStatus, budgetData, settings, today, permission, permissionReadTime]);

  return null;
}
