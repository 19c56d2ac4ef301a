import { router } from "expo-router";
import type { ReactElement } from "react";

import { ItemRow, RowGroup, Sheet } from "@/components/ui";

export function AddMethodSheet({ onClose }: { onClose: () => void }): ReactElement {
  function openRoute(route: string): void {
    onClose();
    router.navigate(route);
  }

  return (
    <Sheet title="Add a transaction" onClose={onClose}>
      <RowGroup>
        <ItemRow
          hasChevron
          icon="pencil"
          title="Manual"
          caption="Type in an expense or a refund"
          onPress={() => openRoute("/transaction/new")}
        />
        <ItemRow
          hasChevron
          icon="camera"
          title="Scan receipt"
          caption="Reads the total, vendor and date"
          onPress={() => openRoute("/transaction/scan")}
        />
      </RowGroup>
    </Sheet>
  );
}
