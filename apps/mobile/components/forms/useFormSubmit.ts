import { useEffect, useEffectEvent, useRef, useState } from "react";
import { get, type FieldErrors, type FieldValues, type UseFormReturn } from "react-hook-form";
import { AccessibilityInfo } from "react-native";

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

/**
 * An invalid text field takes focus and scrolls into view, where a toast could cover its error. A
 * picker cannot take focus, so its error may be out of view.
 */
function reportInvalidForm(errors: FieldErrors): void {
  const textFieldError = Object.values(errors).find((error) => get(error, "ref.focus"));
  if (typeof textFieldError?.message === "string") {
    AccessibilityInfo.announceForAccessibility(textFieldError.message);
  } else {
    showToast({ type: "error", message: "Check the fields marked in red." });
  }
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
      }, reportInvalidForm)();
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
