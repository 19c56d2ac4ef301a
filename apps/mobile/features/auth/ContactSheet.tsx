import { contactSupportContract } from "@paytide/shared";
import type { ReactElement } from "react";

import { FormSheet, TextField, useZodForm } from "@/components/forms";
import { AUTH_TIMEOUT_MS } from "@/services/auth/awaitAuthRequest";
import { useServices } from "@/services/ServicesProvider";
import { showToast } from "@/services/toast";

import { EmailField } from "./CredentialFields";
import { RequestFailureNotice } from "./RequestFailureNotice";
import { useFormRequest } from "./useFormRequest";

interface ContactSheetProps {
  initialEmail: string;
  onClose: () => void;
}

export function ContactSheet({ initialEmail, onClose }: ContactSheetProps): ReactElement {
  const { backend } = useServices();
  const { requestSchema } = contactSupportContract;
  const form = useZodForm(requestSchema, { email: initialEmail, message: "" });
  const { sendValues, submitForm, isPending, error } = useFormRequest(form, async (values) => {
    await backend.callFunction(contactSupportContract, values, { timeoutMs: AUTH_TIMEOUT_MS });
    showToast({ type: "success", message: "Message sent. We'll reply by e-mail." });
    onClose();
  });

  return (
    <FormSheet
      title="Contact us"
      subtitle="We'll reply to this address."
      submitLabel="Send message"
      form={form}
      isLoading={isPending}
      onSubmit={sendValues}
      onClose={onClose}
    >
      <EmailField control={form.control} name="email" />
      <TextField
        control={form.control}
        name="message"
        label="Message"
        placeholder="What's happening?"
        hint="Leave out passwords, codes and bank details."
        multiline
      />
      <RequestFailureNotice error={error} onRetry={submitForm} />
    </FormSheet>
  );
}
