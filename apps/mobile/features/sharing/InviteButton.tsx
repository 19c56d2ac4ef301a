import { hasPaidFeature } from "@paytide/shared";
import { useState, type ReactElement } from "react";

import { Button } from "@/components/ui";
import { VerifyEmailSheet } from "@/features/auth";
import { PaywallSheet } from "@/features/plans";
import { useBudgetAccess, useCurrentUser } from "@/store";

import { InviteSheet } from "./InviteSheet";

/** Leads to the invite form through whatever the owner still lacks: Pro, then a verified address. */
export function InviteButton(): ReactElement {
  const hasSharing = hasPaidFeature(useBudgetAccess().tier, "sharing");
  const sheetAfterPaywall = useCurrentUser()?.isEmailVerified ? "invite" : "verification";
  const [openSheet, setOpenSheet] = useState<"paywall" | "verification" | "invite" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Button
        label="Invite a partner"
        icon="user-plus"
        onPress={() => setOpenSheet(hasSharing ? sheetAfterPaywall : "paywall")}
      />
      {openSheet === "paywall" && (
        <PaywallSheet
          feature="sharing"
          onClose={() => setOpenSheet(hasSharing ? sheetAfterPaywall : null)}
        />
      )}
      {openSheet === "verification" && (
        <VerifyEmailSheet onVerified={() => setOpenSheet("invite")} onClose={closeSheet} />
      )}
      {openSheet === "invite" && <InviteSheet onClose={closeSheet} />}
    </>
  );
}
