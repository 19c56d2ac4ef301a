import type { Simulation } from "@paytide/shared";
import type { ReactElement } from "react";

import { FormSheet, TextField, useZodForm } from "@/components/forms";
import { useSaveChanges } from "@/store";

import { notesFormSchema } from "./simulationForms";

interface NotesSheetProps {
  simulation: Simulation;
  onClose: () => void;
}

export function NotesSheet({ simulation, onClose }: NotesSheetProps): ReactElement {
  const saveChanges = useSaveChanges();
  const form = useZodForm(notesFormSchema, {
    name: simulation.name,
    notes: simulation.notes ?? "",
  });
  return (
    <FormSheet
      title="Keep as notes"
      subtitle="It stays here to look back on, and is never added to your real plan."
      form={form}
      onClose={onClose}
      onSubmit={(fields) =>
        saveChanges([{ recordType: "simulation", recordId: simulation.id, fields }], {
          successMessage: "Kept as notes",
        })
      }
    >
      <TextField control={form.control} name="name" label="Name" />
      <TextField
        multiline
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="What you decided, or what to check next"
      />
    </FormSheet>
  );
}
