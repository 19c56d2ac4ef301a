import type { ReactElement } from "react";

import { useZodForm } from "@/components/forms";
import { Button, Sheet } from "@/components/ui";
import { useServices } from "@/services/ServicesProvider";
import { showToast } from "@/services/toast";

import { emailFormSchema } from "./authForms";
import { EmailField } from "./CredentialFields";
import { RequestFailureNotice } from "./RequestFailureNotice";
import { useFormRequest } from "./useFormRequest";

interface PasswordResetSheetProps {
  initialEmail: string;
  onClose: () => void;
}

export function PasswordResetSheet({
  initialEmail,
  onClose,
}: PasswordResetSheetProps): ReactElement {
  const { auth } = useServices();
  const form = useZodForm(emailFormSchema, { email: initialEmail });
  const { submitForm, isPending, error } = useFormRequest(form, async ({ email }) => {
    await auth.sendPasswordReset(email);
    showToast({ type: "info", message: `If ${email} has an account, a link is on its way.` });
    onClose();
  });

  return (
    <Sheet
      title="Reset your password"
      subtitle="We'll e-mail you a link to choose a new one. Your budget stays as it is."
      onClose={onClose}
      footer={<Button label="Send reset link" isLoading={isPending} onPress={submitForm} />}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <RequestFailureNotice error={error} onRetry={submitForm} />
    </Sheet>
  );
}
