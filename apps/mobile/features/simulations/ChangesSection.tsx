import {
  MAX_SIMULATION_CHANGE_COUNT,
  postponeChanges,
  type Simulation,
  type SimulationChange,
} from "@paytide/shared";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { Button, EmptyState, ItemRow, Notice, RowGroup, Section, Sheet } from "@/components/ui";
import { showToast } from "@/services/toast";
import { useSaveChanges, useToday } from "@/store";

import { CHANGE_PRESETS } from "./changePresets";
import { ChangeRow } from "./ChangeRow";
import { getChangeName } from "./changeText";

interface ChangesSectionProps {
  simulation: Simulation;
  droppedChanges: readonly SimulationChange[];
}

export function ChangesSection({ simulation, droppedChanges }: ChangesSectionProps): ReactElement {
  const saveChanges = useSaveChanges();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedChange, setSelectedChange] = useState<SimulationChange | null>(null);
  const appliedChanges = postponeChanges(simulation.changes, useToday()).filter(
    (change) => !droppedChanges.some(({ id }) => id === change.id),
  );

  function startAdding(): void {
    if (simulation.changes.length < MAX_SIMULATION_CHANGE_COUNT) {
      setIsAdding(true);
    } else {
      const message = `A simulation holds up to ${MAX_SIMULATION_CHANGE_COUNT} changes. Remove one first.`;
      showToast({ type: "error", message });
    }
  }

  function openEditor(params: { changeId: string } | { presetId: string }): void {
    setIsAdding(false);
    setSelectedChange(null);
    router.navigate({
      pathname: "/simulations/[id]/change",
      params: { id: simulation.id, ...params },
    });
  }

  function removeChange(changeId: string): void {
    const changes = simulation.changes.filter(({ id }) => id !== changeId);
    setSelectedChange(null);
    void saveChanges([{ recordType: "simulation", recordId: simulation.id, fields: { changes } }], {
      successMessage: "Change removed",
      canUndo: true,
    });
  }

  return (
    <>
      {droppedChanges.map((change) => (
        <Notice
          key={change.id}
          icon="chain-broken"
          message={`${getChangeName(change)} is no longer in your real plan, so its change is left out.`}
          action={{ label: "Dismiss", onPress: () => removeChange(change.id) }}
        />
      ))}
      {appliedChanges.length === 0 ? (
        <EmptyState
          icon="flask"
          title="What would you like to try?"
          message="Change your pay or bills, or add a purchase, and see it beside your real plan."
          action={{ label: "Add a change", onPress: startAdding }}
        />
      ) : (
        <Section title="Changes" action={{ label: "Add a change", onPress: startAdding }}>
          <RowGroup>
            {appliedChanges.map((change) => (
              <ChangeRow
                key={change.id}
                change={change}
                onPress={() => setSelectedChange(change)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {isAdding && (
        <Sheet title="Add a change" onClose={() => setIsAdding(false)}>
          <RowGroup>
            {CHANGE_PRESETS.map(({ id, icon, title, caption }) => (
              <ItemRow
                key={id}
                icon={icon}
                title={title}
                caption={caption}
                hasChevron
                onPress={() => openEditor({ presetId: id })}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {selectedChange && (
        <Sheet title={getChangeName(selectedChange)} onClose={() => setSelectedChange(null)}>
          <Button label="Edit change" onPress={() => openEditor({ changeId: selectedChange.id })} />
          <Button
            variant="destructive"
            label="Remove change"
            onPress={() => removeChange(selectedChange.id)}
          />
        </Sheet>
      )}
    </>
  );
}
