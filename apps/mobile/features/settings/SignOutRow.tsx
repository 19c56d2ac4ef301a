import { formatCount } from "@paytide/shared";
import type { ReactElement } from "react";

import { ItemRow, useConfirmation } from "@/components/ui";
import { useServices } from "@/services/ServicesProvider";
import { showToast } from "@/services/toast";
import { useBudgetList, useSessionActions, useSyncStatus } from "@/store";

const SYNCED_CONFIRMATION = {
  title: "Sign out?",
  message: "Your budget is removed from this phone, and comes back when you sign in.",
  confirmLabel: "Sign out",
};

export function SignOutRow(): ReactElement {
  const { mediaStore } = useServices();
  const { budgets } = useBudgetList();
  const { signOut } = useSessionActions();
  const { unsentCount, heldCount } = useSyncStatus();
  const requestConfirmation = useConfirmation();

  async function confirmSignOut(): Promise<void> {
    const uploadCount = mediaStore.countPendingUploads(budgets.map(({ id }) => id));
    const localOnlyCount = unsentCount + heldCount + uploadCount;
    const unsentConfirmation = {
      title: `Lose ${formatCount(localOnlyCount, "unsent change")}?`,
      message:
        "Signing out deletes the edits, receipt photos and reports that this phone hasn't sent yet. Stay signed in until it has synced.",
      confirmLabel: "Sign out anyway",
      cancelLabel: "Stay signed in",
      isDestructive: true,
    };
    if (await requestConfirmation(localOnlyCount > 0 ? unsentConfirmation : SYNCED_CONFIRMATION)) {
      await signOut().catch(() =>
        showToast({
          type: "error",
          message: "Couldn't finish signing out. Reopen Paytide and try again.",
        }),
      );
    }
  }

  return <ItemRow icon="sign-out" title="Sign out" onPress={confirmSignOut} />;
}
