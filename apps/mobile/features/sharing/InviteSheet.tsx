import { INVITE_LIFETIME_DAYS } from "@paytide/shared";
import type { ReactElement } from "react";

import { FormSheet, useZodForm } from "@/components/forms";
import { Notice } from "@/components/ui";
import { EmailField, emailFormSchema, RequestFailureNotice, useFormRequest } from "@/features/auth";

import { useMemberActions } from "./useMemberActions";

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useZodForm(emailFormSchema, { email: "" });
  const { sendInvite } = useMemberActions();
  const { sendValues, submitForm, isPending, error } = useFormRequest(form, ({ email }) =>
    sendInvite(email).then(onClose),
  );

  return (
    <FormSheet
      title="Invite a partner"
      subtitle={`We'll e-mail them an invite that lasts ${INVITE_LIFETIME_DAYS} days.`}
      form={form}
      submitLabel="Send invite"
      isLoading={isPending}
      onSubmit={sendValues}
      onClose={onClose}
    >
      <EmailField
        control={form.control}
        name="email"
        placeholder="partner@example.com"
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={isPending ? undefined : submitForm}
      />
      <Notice
        icon="eye"
        message="They can see and change everything in this budget. They can't invite others, delete it or change your plan."
      />
      <RequestFailureNotice error={error} onRetry={submitForm} />
    </FormSheet>
  );
}
