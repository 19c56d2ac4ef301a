import { findChangedSource, getSimulatedTerms, postponeChanges } from "@paytide/shared";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { DeletedRecordScreen } from "@/components/ui";
import { createRecordId, useBudgetData, useToday } from "@/store";

import { findPreset } from "./changePresets";
import { PurchaseForm } from "./PurchaseForm";
import { SourceChangeForm } from "./SourceChangeForm";
import { SourceSelection } from "./SourceSelection";
import { useChangeSubmission } from "./useChangeSubmission";

/**
 * Edits the change `changeId` of the simulation `id`, or adds one from `presetId`. Without `id`,
 * saving creates a simulation.
 */
export function ChangeEditorScreen(): ReactElement {
  const params = useLocalSearchParams<{ id?: string; changeId?: string; presetId?: string }>();
  const budgetData = useBudgetData();
  const today = useToday();
  const [newId] = useState(createRecordId);
  const simulation = budgetData.simulations.find(({ id }) => id === params.id);
  const change = postponeChanges(simulation?.changes ?? [], today).find(
    ({ id }) => id === params.changeId,
  );
  const preset = findPreset(params.presetId);
  const submission = useChangeSubmission(simulation, preset?.title ?? "Edit change");

  if (change?.type === "purchase") {
    return <PurchaseForm changeId={change.id} purchase={change} submission={submission} />;
  }
  if (change) {
    const terms = getSimulatedTerms(findChangedSource(budgetData, change) ?? change.terms, change);
    return <SourceChangeForm change={change} terms={terms} submission={submission} />;
  }
  if (!preset || (params.id !== undefined && !simulation)) {
    return <DeletedRecordScreen title="Simulation" />;
  }
  if (preset.type === "purchase") {
    return <PurchaseForm changeId={newId} submission={submission} />;
  }
  if (preset.action === "add") {
    const { type, action } = preset;
    const addition = { id: newId, sourceId: newId, type, action, date: today };
    return <SourceChangeForm change={addition} terms={undefined} submission={submission} />;
  }
  return <SourceSelection changeId={newId} preset={preset} submission={submission} />;
}
