import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors, radius } from "@/theme";

interface BlockSwatchProps extends Pick<ViewProps, "style"> {
  blockIndex: number;
}

/** Marks a roster block. Colours alternate, so that neighbouring blocks differ. */
export function BlockSwatch({ blockIndex, style = styles.dot }: BlockSwatchProps): ReactElement {
  return <View style={[blockIndex % 2 === 0 ? styles.even : styles.odd, style]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.full },
  even: { backgroundColor: colors.accent },
  odd: { backgroundColor: colors.bills },
});
