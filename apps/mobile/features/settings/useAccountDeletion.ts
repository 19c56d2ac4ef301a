import { DELETE_ACCOUNT_TIMEOUT_SECONDS, deleteAccountContract } from "@paytide/shared";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/services/ServicesProvider";
import { showToast } from "@/services/toast";
import { useSessionActions } from "@/store";

const CALL_OPTIONS = { timeoutMs: DELETE_ACCOUNT_TIMEOUT_SECONDS * 1000 };

/**
 * The store signs out as soon as the user's budget disappears, which unmounts the screen while the
 * call is still running. A toast reports the outcome, because it outlives the screen.
 */
export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const { backend } = useServices();
  const { signOut } = useSessionActions();
  return useMutation({
    async mutationFn() {
      await backend.callFunction(deleteAccountContract, {}, CALL_OPTIONS);
      await signOut();
    },
    onSuccess: () => showToast({ type: "info", message: "Your account has been deleted." }),
    onError: () =>
      showToast({ type: "error", message: "Deleting your account didn't finish. Try again." }),
  });
}
