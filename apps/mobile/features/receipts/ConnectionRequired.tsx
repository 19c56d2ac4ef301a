import type { ReactElement } from "react";

import { Button, EmptyState, Screen } from "@/components/ui";

interface ConnectionRequiredProps {
  onRetry?: () => void;
  onEnterManually: () => void;
}

export function ConnectionRequired({
  onRetry,
  onEnterManually,
}: ConnectionRequiredProps): ReactElement {
  return (
    <Screen title="Scan receipt">
      <EmptyState
        icon="cloud"
        title="Needs connection"
        message="Receipts are read online. Nothing has been saved: wait for a signal, or type the expense in."
        action={onRetry && { label: "Retry", onPress: onRetry }}
      />
      <Button
        variant="secondary"
        icon="pencil"
        label="Type it in instead"
        onPress={onEnterManually}
      />
    </Screen>
  );
}
