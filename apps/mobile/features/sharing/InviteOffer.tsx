import { answerInviteContract, type Invite } from "@paytide/shared";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Button, Row, useConfirmation } from "@/components/ui";
import { RequestFailureNotice } from "@/features/auth";
import { useServices } from "@/services/ServicesProvider";

import { InviteBenefits } from "./InviteBenefits";
import { InviteFrame } from "./InviteFrame";

type InviteAnswer = "accepted" | "declined";

interface InviteOfferProps {
  invite: Invite;
  onAccepted: () => Promise<void>;
  onDeclined: () => Promise<void>;
}

export function InviteOffer({ invite, onAccepted, onDeclined }: InviteOfferProps): ReactElement {
  const { backend } = useServices();
  const requestConfirmation = useConfirmation();
  const { budgetId, budgetName, ownerEmail } = invite;
  const request = useMutation({
    mutationFn: (answer: InviteAnswer) =>
      backend.callFunction(answerInviteContract, { budgetId, answer }),
    onSuccess: (_response, answer) => (answer === "accepted" ? onAccepted() : onDeclined()),
  });

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Decline this invite?",
      message: `To join later, ask ${ownerEmail} to send it again.`,
      confirmLabel: "Decline invite",
      isDestructive: true,
    });
    if (isConfirmed) {
      request.mutate("declined");
    }
  }

  const footer = (
    <>
      {request.isError && (
        <RequestFailureNotice
          error={request.error}
          onRetry={() => request.mutate(request.variables)}
        />
      )}
      <Row gap="md" align="stretch">
        <Button
          fill
          label="Decline"
          variant="secondary"
          isLoading={request.isPending && request.variables === "declined"}
          isDisabled={request.isPending}
          onPress={confirmDecline}
        />
        <Button
          fill
          label="Join budget"
          isLoading={request.isPending && request.variables === "accepted"}
          isDisabled={request.isPending}
          onPress={() => request.mutate("accepted")}
        />
      </Row>
    </>
  );

  return (
    <InviteFrame
      heading={`Join “${budgetName}”`}
      message={`${ownerEmail} has invited you.`}
      ownerEmail={ownerEmail}
      footer={footer}
    >
      <InviteBenefits />
    </InviteFrame>
  );
}
