import type { ReactElement, ReactNode } from "react";

import { AppText, Card, Column, IconCircle, Row, type IconName } from "@/components/ui";

interface PromptCardProps {
  icon: IconName;
  title: string;
  message: string;
  /** One or two `<Button fill>`. */
  children: ReactNode;
}

export function PromptCard({ icon, title, message, children }: PromptCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconCircle name={icon} />
        <Column fill>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="muted">
            {message}
          </AppText>
        </Column>
      </Row>
      <Row align="stretch">{children}</Row>
    </Card>
  );
}
