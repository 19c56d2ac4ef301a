import { formatDate, getLocalDate, type Invite } from "@paytide/shared";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button, Card, ItemRow, Row } from "@/components/ui";
import { RequestFailureNotice } from "@/features/auth";
import { useBudgetData } from "@/store";
import { spacing } from "@/theme";

import { useMemberActions } from "./useMemberActions";

const INVITE_ACTIONS = [
  { label: "Remove", actionName: "cancelInvite" },
  { label: "Resend", actionName: "sendInvite" },
] as const;

function describeStatus({ status, expiresAt }: Invite, timeZone: string): string {
  const expiryText = formatDate(getLocalDate(new Date(expiresAt), timeZone));
  if (status === "declined") {
    return "Declined";
  }
  return status === "expired" ? `Expired ${expiryText}` : `Invited · open until ${expiryText}`;
}

export function SentInviteCard({ invite }: { invite: Invite }): ReactElement {
  const { timezone } = useBudgetData().budget;
  const actions = useMemberActions();
  const { email } = invite;
  const isOpen = invite.status === "pending";
  const request = useMutation({
    mutationFn: (actionName: "sendInvite" | "cancelInvite") => actions[actionName](email),
  });

  return (
    <Card style={styles.card}>
      <ItemRow
        icon={isOpen ? "envelope-o" : "exclamation"}
        iconColor={isOpen ? "accent" : "amber"}
        title={email}
        caption={describeStatus(invite, timezone)}
      />
      <Row>
        {INVITE_ACTIONS.map(({ label, actionName }) => (
          <Button
            key={actionName}
            fill
            variant="outline"
            label={label}
            accessibilityLabel={`${label} the invite to ${email}`}
            isLoading={request.isPending && request.variables === actionName}
            isDisabled={request.isPending}
            onPress={() => request.mutate(actionName)}
          />
        ))}
      </Row>
      {request.isError && (
        <RequestFailureNotice
          error={request.error}
          onRetry={() => request.mutate(request.variables)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
});
