// The library calls these components as plain functions, so they cannot use hooks or fragments.
import type { WidgetContent, WidgetFigures } from "@paytide/shared";
import type { ReactElement } from "react";
import {
  FlexWidget,
  TextWidget,
  type FlexWidgetStyle,
  type TextWidgetStyle,
} from "react-native-android-widget";

import { colors, fontFamilies, radius, spacing, tones } from "@/theme";

/** The library reads `flex` as an integer. */
const BAR_FLEX_TOTAL = 100;

function ElapsedBar({ fraction }: { fraction: number }): ReactElement {
  const elapsedFlex = Math.round(fraction * BAR_FLEX_TOTAL);
  return (
    <FlexWidget style={styles.track}>
      <FlexWidget style={{ ...styles.elapsed, flex: elapsedFlex }} />
      <FlexWidget style={{ width: 0, flex: BAR_FLEX_TOTAL - elapsedFlex }} />
    </FlexWidget>
  );
}

function FiguresCard({ figures }: { figures: WidgetFigures }): ReactElement {
  const { amountText, statusLevel, noteText, hasLaterShortfall, cycleText } = figures;
  const gradientColors = { from: tones[statusLevel].fill, to: colors.surface };
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`Safe to spend ${amountText}. ${noteText}. ${cycleText}.`}
      style={{ ...styles.card, backgroundGradient: { ...gradientColors, orientation: "TL_BR" } }}
    >
      <TextWidget text="Safe to spend" style={styles.label} />
      <TextWidget
        text={amountText}
        maxLines={1}
        style={{ ...styles.amount, color: colors[statusLevel] }}
      />
      <TextWidget
        text={noteText}
        style={{ ...styles.note, color: hasLaterShortfall ? colors.amber : colors.secondary }}
      />
      <FlexWidget style={styles.spacer} />
      <TextWidget text={cycleText} maxLines={1} truncate="END" style={styles.cycle} />
      <ElapsedBar fraction={figures.elapsedFraction} />
    </FlexWidget>
  );
}

export function AndroidWidgetLayout({ content }: { content: WidgetContent }): ReactElement {
  return "message" in content ? (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={content.message}
      style={{ ...styles.card, backgroundColor: colors.surface }}
    >
      <TextWidget text="Safe to spend" style={styles.label} />
      <FlexWidget style={styles.spacer} />
      <TextWidget text={content.message} style={styles.message} />
    </FlexWidget>
  ) : (
    <FiguresCard figures={content} />
  );
}

const styles = {
  card: {
    width: "match_parent",
    height: "match_parent",
    padding: spacing.lg,
    borderRadius: radius.xl,
  },
  spacer: { flex: 1 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, color: colors.secondary },
  amount: {
    // Android shrinks text to fit only in a view of fixed size.
    width: "match_parent",
    height: 46,
    fontFamily: fontFamilies.bold,
    fontSize: 36,
    adjustsFontSizeToFit: true,
  },
  note: { fontFamily: fontFamilies.regular, fontSize: 12 },
  cycle: { fontFamily: fontFamilies.semiBold, fontSize: 13, color: colors.text },
  message: { fontFamily: fontFamilies.semiBold, fontSize: 16, color: colors.text },
  track: {
    flexDirection: "row",
    width: "match_parent",
    height: 6,
    marginTop: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.border,
  },
  elapsed: {
    width: 0,
    height: "match_parent",
    borderRadius: radius.sm,
    backgroundColor: colors.accent,
  },
} as const satisfies Record<string, FlexWidgetStyle | TextWidgetStyle>;
