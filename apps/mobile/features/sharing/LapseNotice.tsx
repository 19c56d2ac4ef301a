import { hasPaidFeature } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui";
import { useBudgetAccess } from "@/store";

/** Tells each member of a shared budget without Pro what that means for them. */
export function LapseNotice(): ReactElement | null {
  const { isOwner, memberIds, tier } = useBudgetAccess();
  if (memberIds.length < 2 || hasPaidFeature(tier, "sharing")) {
    return null;
  }
  return isOwner ? (
    <Notice
      tone="amber"
      icon="lock"
      title="Sharing is paused"
      message="Without Pro, the people you invited can see this budget but not change it."
      action={{ label: "See plans", onPress: () => router.navigate("/plans") }}
    />
  ) : (
    <Notice
      tone="amber"
      icon="lock"
      title="This budget is view-only"
      message="Its owner's Pro plan has ended. You can make changes again once they renew."
    />
  );
}
