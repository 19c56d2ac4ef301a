import { formatCount } from "@paytide/shared";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui";

export function FlaggedTripsNotice({ tripCount }: { tripCount: number }): ReactElement | null {
  if (tripCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="amber"
      icon="exclamation-triangle"
      title={`Fix ${formatCount(tripCount, "trip")} before you export`}
      message="Entries from two phones don't line up. They've all been kept: open each one in the logbook to correct or delete it."
    />
  );
}
