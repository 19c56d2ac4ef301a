import { LIMITS, type BudgetMember } from "@paytide/shared";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { IconButton, ItemRow, RowGroup, Section } from "@/components/ui";
import { RequestFailureNotice } from "@/features/auth";
import { useBudgetAccess, useCurrentUser } from "@/store";

import { MemberAvatar } from "./MemberAvatar";
import { useMemberActions } from "./useMemberActions";

interface MemberSectionProps {
  members: BudgetMember[];
  canPartnersEdit: boolean;
}

export function MemberSection({ members, canPartnersEdit }: MemberSectionProps): ReactElement {
  const { ownerId, isOwner } = useBudgetAccess();
  const user = useCurrentUser();
  const revocation = useMutation({ mutationFn: useMemberActions().revokeMember });

  function describeRole({ id }: BudgetMember): string {
    const partnerRole = canPartnersEdit ? "Can edit" : "View only";
    const role = id === ownerId ? "Owner" : partnerRole;
    return id === user?.id ? `You · ${role}` : role;
  }

  return (
    <Section title="People" detail={`${members.length} of ${LIMITS.maxMembersPerBudget}`}>
      <RowGroup>
        {members.map((member) => (
          <ItemRow
            key={member.id}
            title={member.email}
            caption={describeRole(member)}
            leading={
              <MemberAvatar
                email={member.email}
                tone={member.id === ownerId ? "accent" : "green"}
              />
            }
            trailing={
              isOwner &&
              member.id !== ownerId && (
                <IconButton
                  icon="user-times"
                  color="red"
                  label={`Remove ${member.email}`}
                  isDisabled={revocation.isPending}
                  onPress={() => revocation.mutate(member)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {revocation.isError && (
        <RequestFailureNotice
          error={revocation.error}
          onRetry={() => revocation.mutate(revocation.variables)}
        />
      )}
    </Section>
  );
}
