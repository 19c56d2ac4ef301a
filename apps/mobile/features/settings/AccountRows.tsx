import { TIER_LABELS } from "@paytide/shared";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { Badge, ItemRow, Notice, RowGroup } from "@/components/ui";
import { PasswordResetSheet, VerifyEmailSheet } from "@/features/auth";
import type { AuthUser } from "@/services/auth/AuthService";
import { showToast } from "@/services/toast";
import { useOwnSubscription } from "@/store";

import { SheetRow } from "./SheetRow";

export function AccountRows({ user }: { user: AuthUser }): ReactElement {
  const { tier } = useOwnSubscription();
  const [isVerifying, setIsVerifying] = useState(false);

  function finishVerification(): void {
    setIsVerifying(false);
    showToast({ type: "success", message: "E-mail verified" });
  }

  return (
    <>
      {!user.isEmailVerified && (
        <Notice
          tone="amber"
          icon="envelope-o"
          title="Verify your e-mail"
          message="Make sure you can get back in if you forget your password."
          action={{ label: "Verify", onPress: () => setIsVerifying(true) }}
        />
      )}
      <RowGroup>
        <ItemRow
          icon="user"
          title="Signed in"
          caption={user.email}
          badge={
            user.isEmailVerified ? { label: "Verified", tone: "green", icon: "check" } : undefined
          }
        />
        <ItemRow
          icon="star"
          title="Subscription"
          caption="See or change your plan"
          trailing={<Badge label={TIER_LABELS[tier]} />}
          hasChevron
          onPress={() => router.navigate("/plans")}
        />
        <SheetRow
          icon="key"
          title="Password"
          caption="Set a new one by e-mail"
          renderSheet={(closeSheet) => (
            <PasswordResetSheet initialEmail={user.email} onClose={closeSheet} />
          )}
        />
      </RowGroup>
      {isVerifying && (
        <VerifyEmailSheet onVerified={finishVerification} onClose={() => setIsVerifying(false)} />
      )}
    </>
  );
}
