import { renderBudgetCsv, renderBudgetJson } from "@paytide/shared";
import { useState, type ReactElement } from "react";

import { Button, ChipGroup, Notice, Row, Sheet } from "@/components/ui";
import { ExportProgressBar, useDocumentExport, type ExportDestination } from "@/features/reports";
import { useBudgetData, useToday, useUserSettings } from "@/store";

const FORMAT_OPTIONS = [
  { value: "csv", label: "CSV", icon: "table" },
  { value: "json", label: "JSON", icon: "code" },
] as const;

const FORMAT_DESCRIPTIONS = {
  csv: {
    title: "For a spreadsheet",
    message: "Balances, income, bills, set-asides, transactions and vehicle costs, in one table.",
  },
  json: {
    title: "A complete copy",
    message: "Every record in this budget, and your settings. Photos and chats aren't included.",
  },
};

export function BudgetExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const budgetData = useBudgetData();
  const settings = useUserSettings();
  const today = useToday();
  const { exportDocument, progress } = useDocumentExport();
  const [format, setFormat] = useState<"csv" | "json">("csv");

  function exportBudget(destination: ExportDestination): void {
    void exportDocument({
      destination,
      format,
      baseName: `Paytide export ${today}`,
      buildContent: () =>
        format === "csv"
          ? renderBudgetCsv(budgetData)
          : renderBudgetJson({ exportedOn: today, settings, budgetData }),
    });
  }

  return (
    <Sheet
      title="Export your data"
      subtitle={budgetData.budget.name}
      onClose={onClose}
      footer={
        <>
          <ExportProgressBar progress={progress} />
          <Row gap="md" align="stretch">
            <Button
              fill
              variant="secondary"
              icon="download"
              label="Save"
              onPress={() => exportBudget("save")}
            />
            <Button fill icon="share-alt" label="Share" onPress={() => exportBudget("share")} />
          </Row>
        </>
      }
    >
      <ChipGroup label="File format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      <Notice {...FORMAT_DESCRIPTIONS[format]} />
    </Sheet>
  );
}
