import { useMutation } from "@tanstack/react-query";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { useFormSubmit } from "@/components/forms";

interface FormRequest<Output> {
  /** The `onSubmit` of a `FormSheet`. It resolves to false, so `sendRequest` closes the sheet. */
  sendValues: (values: Output) => Promise<boolean>;
  submitForm: () => Promise<void>;
  isPending: boolean;
  error: Error | null;
}

/** Validates `form` and sends its values online, one request at a time. The form stays usable. */
export function useFormRequest<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  sendRequest: (values: Output) => Promise<void>,
): FormRequest<Output> {
  const { mutateAsync, isPending, error } = useMutation({ mutationFn: sendRequest });

  async function sendValues(values: Output): Promise<boolean> {
    await Promise.allSettled([mutateAsync(values)]);
    return false;
  }

  const { submitForm } = useFormSubmit({ form, onSubmit: sendValues });
  return { sendValues, submitForm, isPending, error };
}
