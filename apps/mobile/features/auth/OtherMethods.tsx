import type { ReactElement, ReactNode } from "react";

import { AppText, Button, Column, Divider, Row } from "@/components/ui";

interface OtherMethodsProps {
  providerButton: ReactNode;
  onRequestCode: () => void;
}

/** The alternatives to a password, under an "or" divider. */
export function OtherMethods({ providerButton, onRequestCode }: OtherMethodsProps): ReactElement {
  return (
    <Column gap="sm">
      <Row gap="md">
        <Column fill>
          <Divider />
        </Column>
        <AppText variant="caption" color="muted">
          or
        </AppText>
        <Column fill>
          <Divider />
        </Column>
      </Row>
      {providerButton}
      <Button
        variant="secondary"
        icon="envelope-o"
        label="E-mail me a code"
        onPress={onRequestCode}
      />
    </Column>
  );
}
