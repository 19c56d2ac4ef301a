import type { ReactElement } from "react";

import { AppText, Column, ProgressBar } from "@/components/ui";

import type { ExportProgress } from "./useDocumentExport";

const PROGRESS_BY_STEP: Record<ExportProgress["step"], { label: string; fraction: number }> = {
  building: { label: "Adding up the figures…", fraction: 0.2 },
  printing: { label: "Laying out the pages…", fraction: 0.6 },
  delivering: { label: "Your file is ready", fraction: 1 },
};

export function ExportProgressBar({
  progress,
}: {
  progress: ExportProgress | null;
}): ReactElement | null {
  if (progress === null) {
    return null;
  }
  const step = PROGRESS_BY_STEP[progress.step];
  return (
    <Column gap="xs">
      <AppText variant="caption" color="muted" aria-live="polite">
        {step.label}
      </AppText>
      <ProgressBar {...step} />
    </Column>
  );
}
