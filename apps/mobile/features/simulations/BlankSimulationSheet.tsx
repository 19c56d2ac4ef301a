import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { FormSheet, TextField, useZodForm } from "@/components/forms";
import { createRecordId, useSaveChanges } from "@/store";

import { nameFormSchema } from "./simulationForms";

export function BlankSimulationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const saveChanges = useSaveChanges();
  const [id] = useState(createRecordId);
  const form = useZodForm(nameFormSchema, { name: "" });

  function createSimulation({ name }: { name: string }): Promise<boolean> {
    const fields = { name, createdAt: new Date().toISOString() };
    return saveChanges([{ recordType: "simulation", recordId: id, fields }]);
  }

  function openSimulation(): void {
    onClose();
    router.navigate({ pathname: "/simulations/[id]", params: { id } });
  }

  return (
    <FormSheet
      title="New simulation"
      submitLabel="Create"
      form={form}
      onSubmit={createSimulation}
      onSaved={openSimulation}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Moving out, going part-time…"
      />
    </FormSheet>
  );
}
