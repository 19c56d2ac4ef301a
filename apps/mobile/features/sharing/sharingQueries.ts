import {
  listInvitesContract,
  listMembersContract,
  type MemberList,
  type ReceivedInvites,
} from "@paytide/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/services/ServicesProvider";
import { useBudgetAccess, useBudgetList, useCurrentUser, useIsOnline } from "@/store";

export const MEMBER_LIST_KEY = "memberList";

/** Loads again when the user verifies their address, or joins or loses a budget. */
export function useReceivedInvites(): UseQueryResult<ReceivedInvites> {
  const { backend } = useServices();
  const user = useCurrentUser();
  const { budgets } = useBudgetList();
  return useQuery({
    queryKey: ["receivedInvites", user, budgets.length],
    queryFn: () => backend.callFunction(listInvitesContract, {}),
    enabled: useIsOnline() && user !== null,
  });
}

/** Loads again when someone joins or leaves the active budget. */
export function useMemberList(): UseQueryResult<MemberList> {
  const { backend } = useServices();
  const { budgetId, memberIds } = useBudgetAccess();
  return useQuery({
    queryKey: [MEMBER_LIST_KEY, budgetId, memberIds],
    queryFn: () => backend.callFunction(listMembersContract, { budgetId }),
    enabled: useIsOnline(),
  });
}

export function hasPendingInvite(received: ReceivedInvites | undefined): boolean {
  return received !== undefined && (received.needsVerification || received.invites.length > 0);
}
