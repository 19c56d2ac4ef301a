import type { ReactElement } from "react";

import { ItemRow, RowGroup } from "@/components/ui";

export function InviteBenefits(): ReactElement {
  return (
    <RowGroup>
      <ItemRow
        icon="line-chart"
        title="One forecast"
        caption="See and change the same bills and pays"
      />
      <ItemRow icon="lock" title="Yours stays yours" caption="They can't see your own budget" />
      <ItemRow icon="gift" title="Free for you" caption="Leave whenever you like" />
    </RowGroup>
  );
}
