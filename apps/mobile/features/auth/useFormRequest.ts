import { useMutation } from "@tanstack/react-query";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { useFormSubmit } from "@/components/forms";

interface FormRequest {
  submitForm: () => Promise<void>;
  isPending: boolean;
  error: Error | null;
}

/** Validates `form` and sends its values online, one request at a time. The form stays usable. */
export function useFormRequest<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  sendRequest: (values: Output) => Promise<void>,
): FormRequest {
  const { mutateAsync, isPending, error } = useMutation({ mutationFn: sendRequest });
  const { submitForm } = useFormSubmit({
    form,
    async onSubmit(values) {
      await Promise.allSettled([mutateAsync(values)]);
      return false;
    },
  });
  return { submitForm, isPending, error };
}
