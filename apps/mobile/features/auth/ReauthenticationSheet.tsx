import { useState, type ReactElement } from "react";

import { useZodForm } from "@/components/forms";
import { Button, Column, Sheet } from "@/components/ui";
import { useServices } from "@/services/ServicesProvider";

import { passwordFormSchema } from "./authForms";
import { CodeSheet } from "./CodeSheet";
import { PasswordField } from "./CredentialFields";
import { OtherMethods } from "./OtherMethods";
import { ProviderButton } from "./ProviderButton";
import { RequestFailureNotice } from "./RequestFailureNotice";
import { useFormRequest } from "./useFormRequest";

interface ReauthenticationSheetProps {
  /** The signed-in user's address. */
  email: string;
  onConfirmed: () => void;
  onClose: () => void;
}

/** Renews the user's sign-in by password, identity provider or e-mailed code. */
export function ReauthenticationSheet({
  email,
  onConfirmed,
  onClose,
}: ReauthenticationSheetProps): ReactElement {
  const { auth } = useServices();
  const [isUsingCode, setIsUsingCode] = useState(false);
  const form = useZodForm(passwordFormSchema, { password: "" });
  const { submitForm, isPending, error } = useFormRequest(form, ({ password }) =>
    auth.signInWithPassword(email, password).then(onConfirmed),
  );

  if (isUsingCode) {
    return <CodeSheet email={email} onSignedIn={onConfirmed} onClose={onClose} />;
  }
  return (
    <Sheet title="Confirm it's you" subtitle={email} onClose={onClose}>
      <PasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
      <RequestFailureNotice error={error} onRetry={submitForm} />
      <Column gap="sm">
        <Button label="Confirm password" isLoading={isPending} onPress={submitForm} />
        <OtherMethods
          providerButton={
            <ProviderButton
              submitCredential={(credential) =>
                auth.reauthenticateWithProvider(credential).then(onConfirmed)
              }
            />
          }
          onRequestCode={() => setIsUsingCode(true)}
        />
      </Column>
    </Sheet>
  );
}
