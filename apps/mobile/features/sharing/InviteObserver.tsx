import { router } from "expo-router";
import { useEffect } from "react";

import { useForegroundEffect, useSessionStatus } from "@/store";

import { hasPendingInvite, useReceivedInvites } from "./sharingQueries";

/** Keeps the user's invites current, and shows one over Setup, which joining makes unnecessary. */
export function InviteObserver(): null {
  const { data, refetch } = useReceivedInvites();
  const shouldOpenInvite = useSessionStatus() === "needsSetup" && hasPendingInvite(data);

  useForegroundEffect(refetch);
  useEffect(() => {
    if (shouldOpenInvite) {
      router.navigate("/invite");
    }
  }, [shouldOpenInvite]);

  return null;
}
