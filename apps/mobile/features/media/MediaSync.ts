import { MINUTE_MS } from "@paytide/shared";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { useServices } from "@/services/ServicesProvider";
import {
  getBudgetKeyPrefix,
  useBudgetAccess,
  useBudgetData,
  useBudgetList,
  useCurrentUser,
  useIsOnline,
  useSyncStatus,
} from "@/store";

import { RemovalQueue } from "./RemovalQueue";
import { removeInaccessibleMedia } from "./removeInaccessibleMedia";

const UPLOAD_INTERVAL_MS = 30_000;
const REMOVAL_INTERVAL_MS = 5 * MINUTE_MS;

function logCleanupError(error: unknown): void {
  console.warn("Media cleanup failed", error);
}

function useUploadRetries(): void {
  const { mediaStore } = useServices();
  const budgetIds = useBudgetList().budgets.map(({ id }) => id);
  useQuery({
    queryKey: ["mediaUploads", budgetIds],
    queryFn: () => Promise.all(budgetIds.map((id) => mediaStore.uploadPendingFiles(id))),
    enabled: useIsOnline() && budgetIds.length > 0,
    refetchInterval: UPLOAD_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

function useDeletedRecordCleanup(): void {
  const { mediaStore, storage } = useServices();
  const userId = useCurrentUser()?.id;
  const { budgetId } = useBudgetAccess();
  const { transactions, reports } = useBudgetData();
  const { isOnline, unsentCount, heldCount } = useSyncStatus();

  const keyPrefix = userId && `${getBudgetKeyPrefix(userId, budgetId)}mediaRemovals:`;
  const queue = useMemo(
    () => (keyPrefix ? new RemovalQueue(storage, mediaStore, keyPrefix) : null),
    [storage, mediaStore, keyPrefix],
  );

  useEffect(() => {
    queue?.trackRecords({ transactions, reports }, Date.now()).catch(logCleanupError);
  }, [queue, transactions, reports]);

  useQuery({
    queryKey: ["mediaRemovals", keyPrefix],
    queryFn: async () => {
      await queue?.removeDueFiles(Date.now());
      return null;
    },
    // Until the server has accepted every edit, a deleted record can still come back.
    enabled: queue !== null && isOnline && unsentCount + heldCount === 0,
    staleTime: REMOVAL_INTERVAL_MS,
    refetchInterval: REMOVAL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

function useDeviceCleanup(): void {
  const { auth, mediaStore, storage } = useServices();
  const { budgets } = useBudgetList();
  // The observer runs once on subscription, which covers a revocation, and again after a sign-out.
  useEffect(
    () =>
      auth.observeUser(() => removeInaccessibleMedia(storage, mediaStore).catch(logCleanupError)),
    [auth, mediaStore, storage, budgets],
  );
}

/** Keeps stored files in step with their records. It must stay mounted while signed out. */
export function MediaSync(): null {
  useUploadRetries();
  useDeletedRecordCleanup();
  useDeviceCleanup();
  return null;
}
