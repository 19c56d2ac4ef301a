import type { ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { Button, Row, Sheet, type SheetProps } from "../ui";
import { useDiscardConfirmation } from "./useDiscardConfirmation";
import { useFormSubmit, type FormSubmitOptions } from "./useFormSubmit";

interface FormSheetProps<Input extends FieldValues, Output>
  extends
    FormSubmitOptions<Input, Output>,
    Pick<SheetProps, "title" | "subtitle" | "onClose" | "children"> {
  submitLabel?: string;
  /** Shows progress on the submit button. Local saves are instant and need none. */
  isLoading?: boolean;
  /** A `<Button fill>` on the left of the submit button. */
  secondaryButton?: ReactNode;
}

/** A short form in a sheet. It closes after a save, and asks before it discards input. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  onSubmit,
  onClose,
  onSaved = onClose,
  submitLabel = "Save",
  isLoading,
  secondaryButton,
  ...sheetProps
}: FormSheetProps<Input, Output>): ReactElement {
  const confirmDiscard = useDiscardConfirmation();
  const { submitForm, hasUnsavedInput } = useFormSubmit({ form, onSubmit, onSaved });

  async function closeSheet(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={closeSheet}
      canSwipeToClose={!hasUnsavedInput}
      footer={
        <Row gap="md" align="stretch">
          {secondaryButton}
          <Button fill label={submitLabel} isLoading={isLoading} onPress={submitForm} />
        </Row>
      }
    />
  );
}
