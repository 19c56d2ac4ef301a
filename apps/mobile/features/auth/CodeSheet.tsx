import { issueTokenContract, sendSignInCodeContract, SIGN_IN_CODE_LIMITS } from "@paytide/shared";
import { useMutation } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TextField, useZodForm } from "@/components/forms";
import { Button, Notice, Sheet, TextButton } from "@/components/ui";
import { AUTH_TIMEOUT_MS } from "@/services/auth/awaitAuthRequest";
import { useServices } from "@/services/ServicesProvider";
import { textVariants } from "@/theme";

import { codeFormSchema } from "./authForms";
import { RequestFailureNotice } from "./RequestFailureNotice";
import { useFormRequest } from "./useFormRequest";

const { digitCount, lifetimeMinutes } = SIGN_IN_CODE_LIMITS;
const CALL_OPTIONS = { timeoutMs: AUTH_TIMEOUT_MS };

interface CodeSheetProps {
  title?: string;
  email: string;
  /** The password chosen at registration. */
  newPassword?: string;
  onSignedIn: (result: { wasPasswordReplaced: boolean }) => void;
  onClose: () => void;
}

/** Mails a code to `email` when it opens, and signs in as that address once the code is entered. */
export function CodeSheet(props: CodeSheetProps): ReactElement {
  const { title = "Check your e-mail", email, newPassword, onSignedIn, onClose } = props;
  const { auth, backend } = useServices();
  const form = useZodForm(codeFormSchema, { code: "" });

  const { mutate: sendCode, ...delivery } = useMutation({
    mutationFn: () => backend.callFunction(sendSignInCodeContract, { email }, CALL_OPTIONS),
  });
  useEffect(() => sendCode(), [sendCode]);

  const { submitForm, isPending, error } = useFormRequest(form, async ({ code }) => {
    const request = { email, code, newPassword };
    const response = await backend.callFunction(issueTokenContract, request, CALL_OPTIONS);
    await auth.signInWithCustomToken(response.customToken);
    onSignedIn(response);
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label="Confirm code" isLoading={isPending} onPress={submitForm} />
          <TextButton
            label="Send a new code"
            isDisabled={delivery.isPending}
            onPress={() => sendCode()}
          />
        </>
      }
    >
      {delivery.isError ? (
        <RequestFailureNotice error={delivery.error} onRetry={() => sendCode()} />
      ) : (
        <Notice
          tone={delivery.isSuccess ? "accent" : "neutral"}
          icon="envelope-o"
          title={delivery.isSuccess ? "We've sent a code" : "Sending a code…"}
          message={email}
        />
      )}
      <TextField
        control={form.control}
        name="code"
        label="Code"
        hint={`${digitCount} digits, good for ${lifetimeMinutes} minutes. Check your junk folder too.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submitForm}
        style={styles.codeInput}
      />
      <RequestFailureNotice error={error} onRetry={submitForm} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  codeInput: { ...textVariants.figure, letterSpacing: 6, textAlign: "center" },
});
