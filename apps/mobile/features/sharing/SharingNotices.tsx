import { router } from "expo-router";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui";

import { LapseNotice } from "./LapseNotice";
import { hasPendingInvite, useReceivedInvites } from "./sharingQueries";

/** For Home: a pending invite, and a lapse of the plan that a shared budget needs. */
export function SharingNotices(): ReactElement {
  const { data } = useReceivedInvites();
  const sender = data?.invites[0]?.ownerEmail ?? "Someone";
  return (
    <>
      {hasPendingInvite(data) && (
        <Notice
          tone="accent"
          icon="envelope"
          title="You have an invite"
          message={`${sender} wants to share a budget with you.`}
          action={{
            label: "View",
            accessibilityLabel: "View invite",
            onPress: () => router.navigate("/invite"),
          }}
        />
      )}
      <LapseNotice />
    </>
  );
}
