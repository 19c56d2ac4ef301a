import type { ReactElement } from "react";

import { Notice } from "@/components/ui";

import { describeRequestFailure } from "./describeRequestFailure";

interface RequestFailureNoticeProps {
  error: Error | null;
  onRetry: () => void;
}

export function RequestFailureNotice({
  error,
  onRetry,
}: RequestFailureNoticeProps): ReactElement | null {
  if (!error) {
    return null;
  }
  const { canRetry, ...text } = describeRequestFailure(error);
  const action = canRetry ? { label: "Retry", onPress: onRetry } : undefined;
  return <Notice tone="red" icon="exclamation-circle" action={action} {...text} />;
}
