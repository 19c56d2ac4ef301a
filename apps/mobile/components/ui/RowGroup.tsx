import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, spacing } from "@/theme";

import { Divider } from "./layout";

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card. Virtualised lists use it directly. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  return (
    <View style={[styles.item, isFirst && styles.first, isLast ? styles.last : styles.overlapping]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

/** A card of a few rows, with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  // FlashList can misplace a row by a pixel, so each one extends under the next.
  overlapping: { paddingBottom: 2, marginBottom: -1 },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
});
