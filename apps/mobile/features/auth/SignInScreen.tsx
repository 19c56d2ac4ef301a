import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Wordmark } from "@/components/brand";
import { useZodForm } from "@/components/forms";
import { AppText, Column, Row, Screen, SpacedRow, TextButton } from "@/components/ui";
import { useSessionActions } from "@/store";
import { spacing } from "@/theme";

import { signInFormSchema } from "./authForms";
import { CredentialsForm } from "./CredentialsForm";
import { HelpSheet } from "./HelpSheet";
import { TideIllustration } from "./TideIllustration";

/** On a shorter screen, the illustration would push the Sign in button out of view. */
const MIN_ILLUSTRATED_HEIGHT = 700;

export function SignInScreen(): ReactElement {
  const { signIn } = useSessionActions();
  const isTall = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const form = useZodForm(signInFormSchema, { email: "", password: "" });

  return (
    <Screen>
      <Column gap="md" justify="space-between" style={styles.content}>
        <SpacedRow>
          <Wordmark />
          <TextButton label="Need help?" onPress={() => setIsHelpOpen(true)} />
        </SpacedRow>
        <Column gap="xs">
          <AppText variant={isTall ? "title" : "subtitle"} role="heading">
            Know what's safe to spend
          </AppText>
          {isTall && <AppText color="secondary">Today, to payday and years ahead.</AppText>}
        </Column>
        {isTall && <TideIllustration />}
        <CredentialsForm
          form={form}
          submitLabel="Sign in"
          submitCredentials={({ email, password }) =>
            signIn(email, password).then(() => "signedIn")
          }
        />
        <Row justify="center" style={styles.registrationLink}>
          <AppText variant="caption" color="muted">
            New to Paytide?
          </AppText>
          <TextButton label="Create account" onPress={() => router.navigate("/register")} />
        </Row>
      </Column>
      {isHelpOpen && (
        <HelpSheet initialEmail={form.getValues("email")} onClose={() => setIsHelpOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.lg },
  registrationLink: { flexWrap: "wrap", rowGap: 0 },
});
