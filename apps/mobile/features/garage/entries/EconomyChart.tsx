import { formatDate, type FuelInterval } from "@paytide/shared";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { DateAxis } from "@/components/charts";
import { AppText, Column, Row } from "@/components/ui";
import { useToday } from "@/store";
import { colors, textVariants } from "@/theme";

import { buildEconomyChartGeometry } from "./economyChartGeometry";
import { formatEconomy } from "./entryDisplay";

const PLOT_HEIGHT = 104;
/** Centres the outer tick labels on their grid lines, and lets edge markers draw in full. */
const PLOT_INSET = textVariants.small.lineHeight / 2;
const OUTER_HEIGHT = PLOT_HEIGHT + 2 * PLOT_INSET;

function describeInterval(interval: FuelInterval): string {
  return `${formatEconomy(interval)} on ${formatDate(interval.date)}`;
}

/** The trend of fuel use. Renders nothing for fewer than two intervals. */
export function EconomyChart({ intervals }: { intervals: FuelInterval[] }): ReactElement | null {
  const today = useToday();
  const [outerWidth, setOuterWidth] = useState(2 * PLOT_INSET);
  const firstInterval = intervals.at(0);
  const lastInterval = intervals.at(-1);
  if (!firstInterval || !lastInterval || firstInterval === lastInterval) {
    return null;
  }

  const width = outerWidth - 2 * PLOT_INSET;
  const { ticks, points } = buildEconomyChartGeometry(intervals, { width, height: PLOT_HEIGHT });
  const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`;
  const gridPath = [0, PLOT_HEIGHT / 2, PLOT_HEIGHT].map((y) => `M0 ${y}H${width}`).join("");

  return (
    <Row gap="xs" align="flex-start">
      <Column aria-hidden justify="space-between" style={styles.plot}>
        {ticks.map((tick) => (
          <AppText key={tick} variant="small" color="muted">
            {tick} L
          </AppText>
        ))}
      </Column>
      <Column fill>
        <View
          accessible
          role="img"
          aria-label={`Fuel use chart, from ${describeInterval(firstInterval)} to ${describeInterval(lastInterval)}.`}
          onLayout={(event) => setOuterWidth(event.nativeEvent.layout.width)}
          style={styles.plot}
        >
          <Svg
            width={outerWidth}
            height={OUTER_HEIGHT}
            viewBox={`${-PLOT_INSET} ${-PLOT_INSET} ${outerWidth} ${OUTER_HEIGHT}`}
            fill="none"
          >
            <Path d={gridPath} stroke={colors.border} />
            <Path d={`${linePath}V${PLOT_HEIGHT}H0Z`} fill={colors.accent} fillOpacity={0.12} />
            <Path d={linePath} stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
            {points.map(({ x, y }, index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={3}
                fill={colors.surface}
                stroke={colors.accent}
                strokeWidth={2}
              />
            ))}
          </Svg>
        </View>
        <DateAxis startDate={firstInterval.date} endDate={lastInterval.date} today={today} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { height: OUTER_HEIGHT },
});
