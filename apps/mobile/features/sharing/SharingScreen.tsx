import { hasPaidFeature } from "@paytide/shared";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Badge, Button, Card, Screen, Section } from "@/components/ui";
import { RequestFailureNotice } from "@/features/auth";
import { useBudgetAccess, useBudgetData, useCurrentUser } from "@/store";
import { spacing } from "@/theme";

import { BudgetSwitcher } from "./BudgetSwitcher";
import { InviteButton } from "./InviteButton";
import { LapseNotice } from "./LapseNotice";
import { AvatarPair } from "./MemberAvatar";
import { MemberSection } from "./MemberSection";
import { QueryStatus } from "./QueryStatus";
import { SentInviteCard } from "./SentInviteCard";
import { useMemberList } from "./sharingQueries";
import { useMemberActions } from "./useMemberActions";

function IntroductionCard({ hasSharing }: { hasSharing: boolean }): ReactElement {
  return (
    <Card style={styles.introduction}>
      <AvatarPair ownerEmail={useCurrentUser()?.email} />
      <AppText variant="subtitle" align="center">
        One budget, two phones
      </AppText>
      <AppText variant="caption" color="secondary" align="center">
        Your partner sees the same bills, pays and forecast, gets the reminders, and can add what
        they spend. They pay nothing.
      </AppText>
      {!hasSharing && <Badge label="Comes with Pro" icon="star" />}
    </Card>
  );
}

function LeaveButton(): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: useMemberActions().leaveBudget });
  return (
    <>
      <RequestFailureNotice error={error} onRetry={mutate} />
      <Button
        label="Leave this budget"
        variant="destructive"
        isLoading={isPending}
        onPress={mutate}
      />
    </>
  );
}

export function SharingScreen(): ReactElement {
  const { name } = useBudgetData().budget;
  const { isOwner, memberIds, tier } = useBudgetAccess();
  const memberQuery = useMemberList();
  const { members, invites = [] } = memberQuery.data ?? {};
  const hasSharing = hasPaidFeature(tier, "sharing");

  return (
    <Screen title="Sharing" subtitle={name} footer={isOwner ? <InviteButton /> : <LeaveButton />}>
      <LapseNotice />
      <BudgetSwitcher />
      {memberIds.length === 1 && <IntroductionCard hasSharing={hasSharing} />}
      <QueryStatus
        query={memberQuery}
        offlineMessage="Go online to see or change who shares this budget."
      />
      {members && <MemberSection members={members} canPartnersEdit={hasSharing} />}
      {invites.length > 0 && (
        <Section title="Invites">
          {invites.map((invite) => (
            <SentInviteCard key={invite.id} invite={invite} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", padding: spacing.xl },
});
