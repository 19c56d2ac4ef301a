import {
  cancelInviteContract,
  formatCount,
  inviteMemberContract,
  leaveBudgetContract,
  revokeMemberContract,
  type BudgetMember,
} from "@paytide/shared";
import { useQueryClient } from "@tanstack/react-query";

import { useConfirmation } from "@/components/ui";
import { useServices } from "@/services/ServicesProvider";
import { showToast } from "@/services/toast";
import { useBudgetAccess, useBudgetList, useSyncStatus } from "@/store";

import { MEMBER_LIST_KEY } from "./sharingQueries";

/** Each action rejects with a `BackendError`. */
interface MemberActions {
  sendInvite: (email: string) => Promise<void>;
  cancelInvite: (email: string) => Promise<void>;
  revokeMember: (member: BudgetMember) => Promise<void>;
  leaveBudget: () => Promise<void>;
}

export function useMemberActions(): MemberActions {
  const { backend } = useServices();
  const { budgetId } = useBudgetAccess();
  const { leaveBudget } = useBudgetList();
  const { unsentCount, heldCount } = useSyncStatus();
  const requestConfirmation = useConfirmation();
  const queryClient = useQueryClient();
  const reloadMembers = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: [MEMBER_LIST_KEY] });

  return {
    async sendInvite(email) {
      await backend.callFunction(inviteMemberContract, { budgetId, email });
      await reloadMembers();
      showToast({ type: "success", message: `Invite sent to ${email}` });
    },

    async cancelInvite(email) {
      await backend.callFunction(cancelInviteContract, { budgetId, email });
      await reloadMembers();
      showToast({ type: "success", message: "Invite removed" });
    },

    async revokeMember({ id: memberId, email }) {
      const isConfirmed = await requestConfirmation({
        title: "Remove this person?",
        message: `${email} loses access, and the budget is cleared from their phone. What they added stays.`,
        confirmLabel: "Remove",
        isDestructive: true,
      });
      if (isConfirmed) {
        await backend.callFunction(revokeMemberContract, { budgetId, memberId });
        showToast({ type: "success", message: `${email} was removed` });
      }
    },

    async leaveBudget() {
      const changeCount = unsentCount + heldCount;
      const warning =
        changeCount > 0 ? ` You may lose ${formatCount(changeCount, "unsent change")}.` : "";
      const isConfirmed = await requestConfirmation({
        title: "Leave this budget?",
        message: `It's cleared from your phone, and you'll need a new invite to come back.${warning}`,
        confirmLabel: "Leave",
        isDestructive: true,
      });
      if (isConfirmed) {
        await leaveBudget(budgetId, () => backend.callFunction(leaveBudgetContract, { budgetId }));
        showToast({ type: "success", message: "You've left the shared budget" });
      }
    },
  };
}
