import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MAX_FONT_SCALE, spacing, type ColorName } from "@/theme";

import { AppText } from "./AppText";
import { Card } from "./Card";

interface StatCardProps {
  label: string;
  value: string;
  caption?: string;
  color?: ColorName;
}

/** The mean width of a figure's characters at the subtitle size. */
const CHARACTER_WIDTH = 11.7;
/** The part of half a screen that the margin, the gap, and a card's padding and border take. */
const HALF_SCREEN_INSET = 54;

/** A labelled figure in a `StatRow`. It takes a whole line when its value does not fit half of one. */
export function StatCard({ label, value, caption, color }: StatCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const valueWidth = value.length * CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const isWide = valueWidth > width / 2 - HALF_SCREEN_INSET;
  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="subtitle" color={color} numberOfLines={1} adjustsFontSizeToFit>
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

export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: "45%", gap: 2 },
  wideCard: { flexBasis: "100%" },
});
