import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";
import { Card } from "./Card";
import { IconCircle, type IconName } from "./Icon";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconCircle name={icon} size={56} />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText variant="caption" color="muted" align="center">
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.sm, padding: spacing.xl },
  action: { alignSelf: "stretch", marginTop: spacing.sm },
});
