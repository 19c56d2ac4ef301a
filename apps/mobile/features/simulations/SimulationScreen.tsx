import { buildDeleteChange, type Simulation } from "@paytide/shared";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import {
  AppText,
  Button,
  Card,
  DeletedRecordScreen,
  navigateBack,
  Row,
  Screen,
  Section,
} from "@/components/ui";
import { useBudgetData, useSaveChanges } from "@/store";

import { NotesSheet } from "./NotesSheet";
import { SimulationResult } from "./SimulationResult";

export function SimulationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const saveChanges = useSaveChanges();
  const savedSimulation = useBudgetData().simulations.find((record) => record.id === id);
  // Keeps the content in place while the screen slides away after Discard.
  const [discardedSimulation, setDiscardedSimulation] = useState<Simulation>();
  const [isEditingNotes, setIsEditingNotes] = useState(false);
  const simulation = savedSimulation ?? discardedSimulation;
  if (!simulation) {
    return <DeletedRecordScreen title="Simulation" />;
  }

  async function discardSimulation(): Promise<void> {
    setDiscardedSimulation(simulation);
    const options = { successMessage: "Simulation discarded", canUndo: true };
    if (await saveChanges([buildDeleteChange("simulation", id)], options)) {
      navigateBack();
    } else {
      setDiscardedSimulation(undefined);
    }
  }

  return (
    <Screen
      title={simulation.name}
      subtitle="Simulation · your real plan is unchanged"
      footer={
        <Row gap="md" align="stretch">
          <Button
            fill
            variant="secondary"
            label="Discard"
            isDisabled={discardedSimulation !== undefined}
            onPress={discardSimulation}
          />
          <Button
            fill
            label={simulation.notes === null ? "Keep as notes" : "Edit notes"}
            onPress={() => setIsEditingNotes(true)}
          />
        </Row>
      }
    >
      <SimulationResult simulation={simulation} />
      {Boolean(simulation.notes) && (
        <Section title="Notes">
          <Card>
            <AppText color="secondary">{simulation.notes}</AppText>
          </Card>
        </Section>
      )}
      {isEditingNotes && (
        <NotesSheet simulation={simulation} onClose={() => setIsEditingNotes(false)} />
      )}
    </Screen>
  );
}
