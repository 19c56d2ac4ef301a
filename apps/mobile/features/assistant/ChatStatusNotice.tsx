import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Notice, OfflineNotice } from "@/components/ui";
import { useIsOnline } from "@/store";

import type { ChatSession } from "./ChatSession";

export const LIMIT_MESSAGE = "That's all for today. You'll have more messages tomorrow.";

interface ChatStatusNoticeProps {
  session: ChatSession;
  isLimitReached: boolean;
  /** Absent when no plan has a higher limit. */
  onUpgrade?: () => void;
}

export function ChatStatusNotice({
  session,
  isLimitReached,
  onUpgrade,
}: ChatStatusNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  const hasRefreshFailed = useStore(session.store, (state) => state.hasRefreshFailed);

  if (!isOnline) {
    return <OfflineNotice message="What you type is kept for later." />;
  }
  if (isLimitReached) {
    return (
      <Notice
        tone="accent"
        icon="moon-o"
        message={LIMIT_MESSAGE}
        action={onUpgrade && { label: "Upgrade", onPress: onUpgrade }}
      />
    );
  }
  if (hasRefreshFailed) {
    const action = {
      label: "Retry",
      accessibilityLabel: "Retry loading messages",
      onPress: () => void session.refreshThread(),
    };
    return (
      <Notice
        tone="amber"
        icon="exclamation-circle"
        message="Couldn't load your latest messages."
        action={action}
      />
    );
  }
  return null;
}
