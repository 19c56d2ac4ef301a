import { router } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Button, navigateBack, RowGroup } from "@/components/ui";
import { VerifyEmailSheet } from "@/features/auth";
import { SignOutRow } from "@/features/settings";
import { useBudgetAccess, useBudgetList, useCurrentUser } from "@/store";
import { colors } from "@/theme";

import { InviteBenefits } from "./InviteBenefits";
import { InviteFrame } from "./InviteFrame";
import { InviteOffer } from "./InviteOffer";
import { QueryStatus } from "./QueryStatus";
import { useReceivedInvites } from "./sharingQueries";

/** Pushes the sign-in screens, so that this one is on top again when they leave the stack. */
function SignInStep(): ReactElement {
  return (
    <InviteFrame
      heading="You're invited to Paytide"
      message="To share the budget, continue with the e-mail address that got the invite."
      footer={
        <>
          <Button label="Create account" onPress={() => router.push("/register")} />
          <Button label="Sign in" variant="secondary" onPress={() => router.push("/sign-in")} />
        </>
      }
    >
      <InviteBenefits />
    </InviteFrame>
  );
}

function VerificationStep({ email }: { email: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <InviteFrame
      heading="An invite is waiting"
      message={`To open it, confirm that ${email} is yours with a code that we'll e-mail you.`}
      footer={<Button label="Send me a code" onPress={() => setIsSheetOpen(true)} />}
    >
      {isSheetOpen && <VerifyEmailSheet onVerified={closeSheet} onClose={closeSheet} />}
    </InviteFrame>
  );
}

/** Opens Home once sync has made `budgetId` the active budget. Any earlier, Home would open Setup. */
function DownloadStep({ budgetId }: { budgetId: string }): ReactElement {
  const isActive = useBudgetAccess().budgetId === budgetId;
  useEffect(() => {
    if (isActive) {
      router.dismissTo("/");
    }
  }, [isActive]);

  return (
    <InviteFrame heading="You're in" message="Getting the budget…">
      <ActivityIndicator color={colors.accent} />
    </InviteFrame>
  );
}

export function InviteScreen(): ReactElement {
  const user = useCurrentUser();
  const inviteQuery = useReceivedInvites();
  const { switchBudget } = useBudgetList();
  const [joinedBudgetId, setJoinedBudgetId] = useState<string | null>(null);

  function openBudget(budgetId: string): Promise<void> {
    setJoinedBudgetId(budgetId);
    return switchBudget(budgetId);
  }

  async function showNextInvite(): Promise<void> {
    const { data } = await inviteQuery.refetch();
    if (!data?.invites.length) {
      navigateBack();
    }
  }

  if (!user) {
    return <SignInStep />;
  }
  if (joinedBudgetId !== null) {
    return <DownloadStep budgetId={joinedBudgetId} />;
  }
  if (!inviteQuery.isSuccess || !inviteQuery.isFetchedAfterMount) {
    return (
      <InviteFrame heading="Finding your invite">
        <QueryStatus query={inviteQuery} offlineMessage="Go online to answer your invite." />
      </InviteFrame>
    );
  }
  if (inviteQuery.data.needsVerification) {
    return <VerificationStep email={user.email} />;
  }
  const [invite] = inviteQuery.data.invites;
  if (invite) {
    return (
      <InviteOffer
        key={invite.id}
        invite={invite}
        onAccepted={() => openBudget(invite.budgetId)}
        onDeclined={showNextInvite}
      />
    );
  }
  return (
    <InviteFrame
      heading="No open invite"
      message={`There's none for ${user.email}. If yours has expired, ask for it to be sent again. If it went to another address, sign in with that one.`}
      footer={<Button label="Go to my budget" onPress={() => router.dismissTo("/")} />}
    >
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </InviteFrame>
  );
}
