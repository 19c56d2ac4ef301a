import { emailSchema } from "@paytide/shared";
import { useState, type ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";

import { Button, Column } from "@/components/ui";
import { useServices } from "@/services/ServicesProvider";

import type { Credentials } from "./authForms";
import { CodeSignInSheet } from "./CodeSignInSheet";
import { EmailField, PasswordField } from "./CredentialFields";
import { OtherMethods } from "./OtherMethods";
import { ProviderSignInButton } from "./ProviderButton";
import { recordSignIn } from "./recordSignIn";
import type { CredentialsOutcome } from "./registerOrSignIn";
import { RequestFailureNotice } from "./RequestFailureNotice";
import { useFormRequest } from "./useFormRequest";

const NEW_PASSWORD_PROPS = {
  autoComplete: "new-password",
  hint: "At least 8 characters.",
} as const;

interface CredentialsFormProps {
  form: UseFormReturn<Credentials, unknown, Credentials>;
  submitLabel: string;
  isNewPassword?: boolean;
  submitCredentials: (credentials: Credentials) => Promise<CredentialsOutcome>;
}

/** E-mail and password, followed by the other ways to sign in. */
export function CredentialsForm({
  form,
  submitLabel,
  isNewPassword,
  submitCredentials,
}: CredentialsFormProps): ReactElement {
  const { backend } = useServices();
  const [codeRequest, setCodeRequest] = useState<{ email: string; newPassword?: string } | null>(
    null,
  );

  const { submitForm, isPending, error } = useFormRequest(form, async (credentials) => {
    const outcome = await submitCredentials(credentials);
    if (outcome === "signedIn") {
      recordSignIn(backend);
    } else if (outcome === "needsCode") {
      setCodeRequest({ email: credentials.email, newPassword: credentials.password });
    }
  });

  async function requestCode(): Promise<void> {
    form.clearErrors("password");
    if (await form.trigger("email", { shouldFocus: true })) {
      setCodeRequest({ email: emailSchema.parse(form.getValues("email")) });
    }
  }

  return (
    <Column gap="lg">
      <EmailField
        control={form.control}
        name="email"
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        onSubmitEditing={submitForm}
        {...(isNewPassword && NEW_PASSWORD_PROPS)}
      />
      <RequestFailureNotice error={error} onRetry={submitForm} />
      <Column gap="sm">
        <Button label={submitLabel} isLoading={isPending} onPress={submitForm} />
        <OtherMethods providerButton={<ProviderSignInButton />} onRequestCode={requestCode} />
      </Column>
      {codeRequest && <CodeSignInSheet {...codeRequest} onClose={() => setCodeRequest(null)} />}
    </Column>
  );
}
