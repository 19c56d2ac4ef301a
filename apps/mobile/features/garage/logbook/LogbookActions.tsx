import {
  formatCount,
  planLogbookDeletion,
  type Logbook,
  type LogbookReport,
} from "@paytide/shared";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { ItemRow, navigateBack, RowGroup, Section, useConfirmation } from "@/components/ui";
import { useBudgetData, useSaveChanges } from "@/store";

import { describeVehicle } from "../vehicles/vehicleForm";
import { PeriodSheet } from "./PeriodSheet";

interface LogbookActionsProps {
  report: LogbookReport;
  runIfUnlocked: (action: () => void) => void;
}

export function LogbookActions({ report, runIfUnlocked }: LogbookActionsProps): ReactElement {
  const { vehicle, logbook, trips } = report;
  const budgetData = useBudgetData();
  const saveChanges = useSaveChanges();
  const requestConfirmation = useConfirmation();
  const [isEditing, setIsEditing] = useState(false);

  function setStatus(status: Logbook["status"], successMessage: string): void {
    runIfUnlocked(() =>
      saveChanges([{ recordType: "logbook", recordId: logbook.id, fields: { status } }], {
        successMessage,
        canUndo: true,
      }),
    );
  }

  async function deleteLogbook(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete this logbook and its ${formatCount(trips.length, "trip")}?`,
      message: "This can't be undone. If you've used it for a tax return, export a copy first.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    const changes = planLogbookDeletion(budgetData, logbook.id);
    if (isConfirmed && (await saveChanges(changes, { successMessage: "Logbook deleted" }))) {
      navigateBack();
    }
  }

  return (
    <Section title="Manage">
      <RowGroup>
        <ItemRow
          icon="car"
          title="Car details"
          caption={describeVehicle(vehicle) || "Add the make, model and plate"}
          hasChevron
          onPress={() => router.navigate(`/garage/${vehicle.id}/edit`)}
        />
        <ItemRow
          icon="calendar"
          title="Dates and readings"
          caption="Correct the logbook's period"
          hasChevron
          onPress={() => runIfUnlocked(() => setIsEditing(true))}
        />
        {logbook.status === "active" && (
          <ItemRow
            icon="ban"
            title="Abandon logbook"
            caption="Keep its trips and start afresh"
            onPress={() => setStatus("abandoned", "Logbook abandoned")}
          />
        )}
        {logbook.status === "abandoned" && (
          <ItemRow
            icon="undo"
            title="Resume logbook"
            caption="Carry on with the same 12 weeks"
            onPress={() => setStatus("active", "Logbook resumed")}
          />
        )}
        {logbook.status !== "active" && (
          <ItemRow
            icon="trash"
            iconColor="red"
            title="Delete logbook"
            titleColor="red"
            onPress={() => runIfUnlocked(deleteLogbook)}
          />
        )}
      </RowGroup>
      {isEditing && (
        <PeriodSheet
          mode="edit"
          vehicleId={vehicle.id}
          logbook={logbook}
          trips={trips}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
