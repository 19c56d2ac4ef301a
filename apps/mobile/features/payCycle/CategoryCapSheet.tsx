import {
  buildDeleteChange,
  formatCentsForInput,
  getCategoryCapId,
  type CategoryCap,
} from "@paytide/shared";
import type { ReactElement } from "react";
import { z } from "zod";

import { AmountField, FormSheet, SelectField, useZodForm } from "@/components/forms";
import { amountTextSchema } from "@/components/forms/formSchemas";
import { Button, type SelectOption } from "@/components/ui";
import { useSaveChanges } from "@/store";

const capFormSchema = z.object({
  category: z.string().min(1, "Choose a category."),
  amount: amountTextSchema,
});

interface CategoryCapSheetProps {
  /** The cap to edit. Without it, the sheet adds a cap for one of `categoryOptions`. */
  cap?: CategoryCap;
  categoryOptions?: readonly SelectOption<string>[];
  onClose: () => void;
}

export function CategoryCapSheet({
  cap,
  categoryOptions,
  onClose,
}: CategoryCapSheetProps): ReactElement {
  const saveChanges = useSaveChanges();
  const form = useZodForm(capFormSchema, {
    category: cap?.category ?? "",
    amount: cap ? formatCentsForInput(cap.amount) : "",
  });

  function saveCap(fields: z.output<typeof capFormSchema>): Promise<boolean> {
    const recordId = cap?.id ?? getCategoryCapId(fields.category);
    return saveChanges([{ recordType: "categoryCap", recordId, fields }], {
      successMessage: "Cap saved",
    });
  }

  async function removeCap(capId: string): Promise<void> {
    const changes = [buildDeleteChange("categoryCap", capId)];
    if (await saveChanges(changes, { successMessage: "Cap removed", canUndo: true })) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={cap ? `${cap.category} cap` : "Add a cap"}
      subtitle="The most you plan to spend. It starts again each pay cycle."
      form={form}
      onSubmit={saveCap}
      onClose={onClose}
      secondaryButton={
        cap && (
          <Button fill variant="destructive" label="Remove cap" onPress={() => removeCap(cap.id)} />
        )
      }
    >
      {categoryOptions && (
        <SelectField
          control={form.control}
          name="category"
          label="Category"
          options={categoryOptions}
        />
      )}
      <AmountField isLarge control={form.control} name="amount" label="Cap per pay cycle" />
    </FormSheet>
  );
}
