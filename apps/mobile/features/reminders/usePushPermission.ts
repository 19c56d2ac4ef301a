import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ButtonAction } from "@/components/ui";
import type { PushPermission } from "@/services/push/PushService";
import { useServices } from "@/services/ServicesProvider";
import { showToast } from "@/services/toast";

export function usePushPermission(): UseQueryResult<PushPermission> {
  const { push } = useServices();
  return useQuery({ queryKey: ["pushPermission"], queryFn: () => push.getPermission() });
}

/** Returns the action that prompts for permission or, once the system won't, opens its settings. */
export function useEnableNotifications(): ButtonAction {
  const { push } = useServices();
  const { data: permission, refetch } = usePushPermission();
  const canPrompt = permission?.canAskAgain ?? true;
  const { mutate } = useMutation({
    mutationFn: async () => (canPrompt ? push.register() : push.openSystemSettings()),
    onSuccess: () => refetch(),
    onError: () =>
      showToast({ type: "error", message: "Allow notifications in your phone's settings." }),
  });
  return canPrompt
    ? { label: "Turn on", accessibilityLabel: "Turn on notifications", onPress: () => mutate() }
    : { label: "Settings", accessibilityLabel: "Open phone settings", onPress: () => mutate() };
}
