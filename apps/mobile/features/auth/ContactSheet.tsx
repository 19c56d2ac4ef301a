import { contactSupportContract } from "@paytide/shared";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import type { z } from "zod";

import { FormSheet, TextField, useZodForm } from "@/components/forms";
import { AUTH_TIMEOUT_MS } from "@/services/auth/awaitAuthRequest";
import { useServices } from "@/services/ServicesProvider";
import { showToast } from "@/services/toast";

import { EmailField } from "./CredentialFields";
import { RequestFailureNotice } from "./RequestFailureNotice";

interface ContactSheetProps {
  initialEmail: string;
  onClose: () => void;
}

export function ContactSheet({ initialEmail, onClose }: ContactSheetProps): ReactElement {
  const { backend } = useServices();
  const { requestSchema } = contactSupportContract;
  const form = useZodForm(requestSchema, { email: initialEmail, message: "" });
  const request = useMutation({
    mutationFn: (values: z.infer<typeof requestSchema>) =>
      backend.callFunction(contactSupportContract, values, { timeoutMs: AUTH_TIMEOUT_MS }),
    onSuccess() {
      showToast({ type: "success", message: "Message sent. We'll reply by e-mail." });
      onClose();
    },
  });

  return (
    <FormSheet
      title="Contact us"
      subtitle="We'll reply to this address."
      submitLabel="Send message"
      form={form}
      isLoading={request.isPending}
      onSubmit={(values) =>
        request.mutateAsync(values).then(
          () => true,
          () => false,
        )
      }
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
      <RequestFailureNotice
        error={request.error}
        onRetry={form.handleSubmit((values) => request.mutate(values))}
      />
    </FormSheet>
  );
}
