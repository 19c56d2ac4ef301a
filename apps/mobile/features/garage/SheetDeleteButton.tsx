import type { ReactElement } from "react";

import { Button } from "@/components/ui";

interface SheetDeleteButtonProps {
  /** Resolves to whether the record was deleted. */
  onDelete: () => Promise<boolean>;
  onClose: () => void;
}

export function SheetDeleteButton({ onDelete, onClose }: SheetDeleteButtonProps): ReactElement {
  async function deleteAndClose(): Promise<void> {
    if (await onDelete()) {
      onClose();
    }
  }

  return <Button fill variant="destructive" label="Delete" onPress={deleteAndClose} />;
}
