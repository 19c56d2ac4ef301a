import { GENERAL_INFORMATION_NOTICE } from "@paytide/shared";
import type { ReactElement } from "react";

import { Logo } from "@/components/brand";
import { useZodForm } from "@/components/forms";
import { AppText, Card, Column, Icon, Row, Screen } from "@/components/ui";
import { useSessionActions } from "@/store";

import { registrationFormSchema } from "./authForms";
import { CredentialsForm } from "./CredentialsForm";
import { registerOrSignIn } from "./registerOrSignIn";

const BENEFITS = [
  "Weekly, fortnightly or roster pay",
  "No bank login needed",
  "Works without signal",
];

function BenefitsCard(): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Column fill gap="sm">
          <AppText variant="heading">A budget that follows your pay</AppText>
          {BENEFITS.map((benefit) => (
            <Row key={benefit}>
              <Icon name="check" size={13} color="green" />
              <Column fill>
                <AppText variant="caption" color="secondary">
                  {benefit}
                </AppText>
              </Column>
            </Row>
          ))}
        </Column>
        <Logo size={56} />
      </Row>
    </Card>
  );
}

export function CreateAccountScreen(): ReactElement {
  const sessionActions = useSessionActions();
  const form = useZodForm(registrationFormSchema, { email: "", password: "" });

  return (
    <Screen title="Start for free">
      <Column fill gap="xl">
        <BenefitsCard />
        <CredentialsForm
          form={form}
          submitLabel="Create account"
          isNewPassword
          submitCredentials={(credentials) => registerOrSignIn(sessionActions, credentials)}
        />
      </Column>
      <AppText variant="caption" color="muted" align="center">
        {GENERAL_INFORMATION_NOTICE}
      </AppText>
    </Screen>
  );
}
