import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { showToast } from "@/services/toast";

export interface FormSubmitOptions<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Resolves to whether the values were saved. After false, the form stays open with its input. */
  onSubmit: (values: Output) => Promise<boolean>;
  onSaved?: () => void;
  /** True when the form opens with input that is not saved anywhere, such as a scan. */
  hasUnsavedDefaults?: boolean;
}

interface FormSubmission {
  submitForm: () => Promise<void>;
  hasUnsavedInput: boolean;
}

/** A picker cannot take focus, so its error may be scrolled out of view. */
function showInvalidFormToast(): void {
  showToast({ type: "error", message: "Check the fields marked in red." });
}

/** Validates and submits `form` until one submission succeeds, so a double tap saves once. */
export function useFormSubmit<Input extends FieldValues, Output>({
  form,
  onSubmit,
  onSaved,
  hasUnsavedDefaults = false,
}: FormSubmitOptions<Input, Output>): FormSubmission {
  const isLockedRef = useRef(false);
  const [isSaved, setIsSaved] = useState(false);

  // An effect, so that `onSaved` navigates after the guard against unsaved input has been lifted.
  const notifySaved = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (isSaved) {
      notifySaved();
    }
  }, [isSaved]);

  async function submitForm(): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    let wasSaved = false;
    try {
      await form.handleSubmit(async (values) => {
        wasSaved = await onSubmit(values);
      }, showInvalidFormToast)();
    } finally {
      isLockedRef.current = wasSaved;
      setIsSaved(wasSaved);
    }
  }

  return {
    submitForm,
    hasUnsavedInput: (form.formState.isDirty || hasUnsavedDefaults) && !isSaved,
  };
}
