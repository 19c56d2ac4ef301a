import type { ReactElement } from "react";

import { Button, Row } from "@/components/ui";
import type { FileFormat } from "@/services/documents/DocumentExporter";

import type { ExportDestination, ExportProgress } from "./useDocumentExport";

interface ExportButtonsProps {
  format: FileFormat;
  /** Makes Share the screen's main action. */
  isPrimary?: boolean;
  progress: ExportProgress | null;
  onExport: (destination: ExportDestination) => void;
}

export function ExportButtons({
  format,
  isPrimary,
  progress,
  onExport,
}: ExportButtonsProps): ReactElement {
  const formatName = format.toUpperCase();
  const activeDestination = progress?.format === format ? progress.destination : null;
  return (
    <Row gap="md" align="stretch">
      <Button
        fill
        variant="secondary"
        icon="download"
        label={`Save ${formatName}`}
        isLoading={activeDestination === "save"}
        isDisabled={progress !== null}
        onPress={() => onExport("save")}
      />
      <Button
        fill
        variant={isPrimary ? "primary" : "secondary"}
        icon="share-alt"
        label={isPrimary ? "Share" : `Share ${formatName}`}
        isLoading={activeDestination === "share"}
        isDisabled={progress !== null}
        onPress={() => onExport("share")}
      />
    </Row>
  );
}
