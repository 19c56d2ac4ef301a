import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { useServices } from "@/services/ServicesProvider";
import { getBudgetKeyPrefix, useBudgetAccess, useForegroundEffect, useSyncStatus } from "@/store";

import { ChatSession } from "./ChatSession";

/** Opens the active budget's thread, and refreshes it whenever it comes into view online. */
export function useChatSession(userId: string): ChatSession {
  const { backend, storage } = useServices();
  const { budgetId } = useBudgetAccess();
  const { isOnline, waitForSync } = useSyncStatus();
  const session = useMemo(() => {
    const keyPrefix = `${getBudgetKeyPrefix(userId, budgetId)}chat:`;
    return new ChatSession({ backend, storage, keyPrefix, budgetId, waitForSync });
  }, [backend, storage, userId, budgetId, waitForSync]);

  useEffect(() => {
    void session.restoreState();
    return session.persistChanges();
  }, [session]);

  const isRestored = useStore(session.store, (state) => state.isRestored);
  const isFocused = useIsFocused();
  const refreshThread = useCallback(() => {
    if (isRestored && isOnline && isFocused) {
      void session.refreshThread();
    }
  }, [session, isRestored, isOnline, isFocused]);
  useEffect(refreshThread, [refreshThread]);
  useForegroundEffect(refreshThread);

  return session;
}
