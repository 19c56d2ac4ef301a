import { upsertSimulationChange, type Simulation, type SimulationChange } from "@paytide/shared";
import { router } from "expo-router";
import { useState } from "react";

import { navigateBack } from "@/components/ui";
import { createRecordId, useBudgetData, useSaveChanges } from "@/store";

export interface ChangeSubmission {
  saveChange: (change: SimulationChange) => Promise<boolean>;
  /** The props that every change form passes to its `FormScreen`. */
  formProps: { title: string; submitLabel: string; onSaved: () => void };
}

/** Without `simulation`, the first save creates one, so an abandoned template leaves nothing. */
export function useChangeSubmission(
  simulation: Simulation | undefined,
  title: string,
): ChangeSubmission {
  const budgetData = useBudgetData();
  const saveChanges = useSaveChanges();
  const [id] = useState(() => simulation?.id ?? createRecordId());

  function saveChange(change: SimulationChange): Promise<boolean> {
    const changes = upsertSimulationChange(budgetData, simulation?.changes ?? [], change);
    const name = change.type === "purchase" ? change.name : title;
    const fields = simulation
      ? { changes }
      : { name, changes, createdAt: new Date().toISOString() };
    return saveChanges([{ recordType: "simulation", recordId: id, fields }]);
  }

  function openNewSimulation(): void {
    router.replace({ pathname: "/simulations/[id]", params: { id } });
  }

  return {
    saveChange,
    formProps: {
      title,
      submitLabel: "See the result",
      onSaved: simulation ? navigateBack : openNewSimulation,
    },
  };
}
