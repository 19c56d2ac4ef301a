import { formatCentsForInput, planReservation, type SetAside } from "@paytide/shared";
import type { ReactElement } from "react";
import { z } from "zod";

import { AmountField, FormSheet, useZodForm } from "@/components/forms";
import { amountTextSchema } from "@/components/forms/formSchemas";
import { useFormatAmount } from "@/components/ui";
import { useSaveChanges } from "@/store";

interface ReservationSheetProps {
  setAside: SetAside;
  onClose: () => void;
}

/** Sets the amount put aside by typing, with the same effect as dragging the bar. */
export function ReservationSheet({ setAside, onClose }: ReservationSheetProps): ReactElement {
  const saveChanges = useSaveChanges();
  const targetText = useFormatAmount()(setAside.target);
  const savedSchema = amountTextSchema.pipe(
    z.number().max(setAside.target, `That's more than the target of ${targetText}.`),
  );
  const form = useZodForm(z.object({ saved: savedSchema }), {
    saved: formatCentsForInput(setAside.saved),
  });

  return (
    <FormSheet
      title={setAside.name}
      subtitle={`Target ${targetText}`}
      form={form}
      onSubmit={({ saved }) => saveChanges(planReservation(setAside, saved))}
      onClose={onClose}
    >
      <AmountField
        isLarge
        control={form.control}
        name="saved"
        label="Put aside so far"
        hint="What you add stays in this account, but is no longer safe to spend."
      />
    </FormSheet>
  );
}
