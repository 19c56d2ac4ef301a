import type { ReactElement } from "react";
import { ActivityIndicator, Image, StyleSheet } from "react-native";

import { AppText, Card, Column, Row, Screen, TextButton } from "@/components/ui";
import { colors, spacing } from "@/theme";

interface ReadingProgressProps {
  uri: string;
  onEnterManually: () => void;
}

export function ReadingProgress({ uri, onEnterManually }: ReadingProgressProps): ReactElement {
  return (
    <Screen
      title="Scan receipt"
      isScrollable={false}
      footer={<TextButton label="Type it in instead" onPress={onEnterManually} />}
    >
      <Card style={styles.card}>
        <Image source={{ uri }} resizeMode="contain" style={styles.photo} />
        <Column accessible role="status" aria-live="polite" gap="xs" align="center">
          <Row>
            <ActivityIndicator color={colors.accent} />
            <AppText variant="subtitle">Reading…</AppText>
          </Row>
          <AppText variant="caption" color="muted" align="center">
            Finding the total, vendor and date
          </AppText>
        </Column>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xl, marginHorizontal: spacing.lg, padding: spacing.xl },
  photo: { flex: 1 },
});
