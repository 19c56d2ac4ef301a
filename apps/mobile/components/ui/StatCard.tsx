import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/theme";

import { AppText } from "./AppText";
import { Card } from "./Card";

interface StatCardProps {
  label: string;
  value: string;
  caption?: string;
  color?: ColorName;
}

/** The longest value that fits half of a 320-point screen at the subtitle size. */
const MAX_SUBTITLE_LENGTH = 10;

/** A labelled figure. Two sit side by side in a `<Row align="stretch">`. */
export function StatCard({ label, value, caption, color }: StatCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText
        variant={value.length > MAX_SUBTITLE_LENGTH ? "label" : "subtitle"}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2 },
});
