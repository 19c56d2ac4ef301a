import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { IconButton, useConfirmation } from "@/components/ui";
import { showToast } from "@/services/toast";
import { useIsOnline } from "@/store";

import type { ChatSession } from "./ChatSession";

export function ClearChatButton({ session }: { session: ChatSession }): ReactElement {
  const isOnline = useIsOnline();
  const isReplyPending = useStore(session.store, (state) => state.pendingMessageId !== null);
  const requestConfirmation = useConfirmation();
  const { mutate: clearThread, isPending } = useMutation({
    mutationFn: () => session.clearThread(),
    onError: () => showToast({ type: "error", message: "Couldn't clear the chat. Try again." }),
  });

  async function confirmClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Clear this chat?",
      message: "Its messages are deleted from all your devices. Your budget stays as it is.",
      confirmLabel: "Clear",
      isDestructive: true,
    });
    if (isConfirmed) {
      clearThread();
    }
  }

  return (
    <IconButton
      icon="trash-o"
      label="Clear chat"
      isDisabled={!isOnline || isPending || isReplyPending}
      onPress={() => void confirmClear()}
    />
  );
}
