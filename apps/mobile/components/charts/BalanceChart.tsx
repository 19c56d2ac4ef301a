import {
  buildBalanceChartGeometry,
  formatDateFromToday,
  type Cents,
  type IsoDate,
} from "@paytide/shared";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { triggerHaptic } from "@/services/haptics";
import { spacing } from "@/theme";

import { Column, Row, useFormatAmount } from "../ui";
import { BalancePlot, type ChartPoint } from "./BalancePlot";
import { AmountAxis, DateAxis } from "./ChartAxes";
import { BufferLegend, LOWEST_LABEL_CLEARANCE, LowestBalanceLabel } from "./PlotLabels";
import { useDaySelectionGesture } from "./useDaySelectionGesture";

type ChartDays = readonly { date: IsoDate; balance: Cents }[];

interface BalanceChartProps {
  days: ChartDays;
  /** Drawn dashed, over the same dates: the plan before a change. */
  comparisonDays?: ChartDays;
  today: IsoDate;
  height?: number;
  bufferAmount?: Cents;
  hasLowestMarker?: boolean;
  selectedIndex?: number;
  /** Makes the chart touchable. It should be a stable function. */
  onSelectIndex?: (dayIndex: number) => void;
}

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export function BalanceChart({
  days,
  comparisonDays,
  today,
  height = 164,
  bufferAmount = 0,
  hasLowestMarker = false,
  selectedIndex,
  onSelectIndex,
}: BalanceChartProps): ReactElement {
  const formatAmount = useFormatAmount();
  const [width, setWidth] = useState(0);

  const { geometry, lowestIndex } = useMemo(() => {
    const balances = days.map((day) => day.balance);
    const comparisonBalances = comparisonDays?.map((day) => day.balance);
    return {
      geometry: buildBalanceChartGeometry({
        balances,
        comparisonBalances,
        bufferAmount,
        width,
        height,
      }),
      lowestIndex: balances.indexOf(Math.min(...balances)),
    };
  }, [days, comparisonDays, bufferAmount, width, height]);

  const selectIndex = useCallback(
    (dayIndex: number) => {
      triggerHaptic("selection");
      onSelectIndex?.(Math.min(Math.max(dayIndex, 0), days.length - 1));
    },
    [onSelectIndex, days.length],
  );
  const gesture = useDaySelectionGesture({
    plotWidth: width,
    dayCount: days.length,
    isEnabled: onSelectIndex !== undefined,
    onSelectIndex: selectIndex,
  });

  function getDay(dayIndex: number): ChartDays[number] {
    return days[dayIndex] ?? { date: today, balance: 0 };
  }

  function getPoint(dayIndex: number): ChartPoint {
    return { x: geometry.getX(dayIndex), y: geometry.getY(getDay(dayIndex).balance) };
  }

  function describeDay(dayIndex: number): string {
    const { date, balance } = getDay(dayIndex);
    return `${formatAmount(balance)} on ${formatDateFromToday(date, today)}`;
  }

  const lastIndex = days.length - 1;
  const lowestBalance = getDay(lowestIndex).balance;
  const lowestPoint = { ...getPoint(lowestIndex), isNegative: lowestBalance < 0 };
  const labelBottom = hasLowestMarker ? Math.ceil(lowestPoint.y) + LOWEST_LABEL_CLEARANCE : 0;

  return (
    <Column>
      {bufferAmount > 0 && <BufferLegend amount={bufferAmount} />}
      <Row align="flex-start" style={styles.chart}>
        <AmountAxis ticks={geometry.ticks} height={height} />
        <Column fill>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
              accessible
              // iOS offers the adjust actions for this role only, not for role="slider".
              accessibilityRole={onSelectIndex ? "adjustable" : "image"}
              aria-label={`Balance chart, from ${describeDay(0)} to ${describeDay(lastIndex)}. Lowest: ${describeDay(lowestIndex)}.`}
              aria-valuetext={selectedIndex === undefined ? undefined : describeDay(selectedIndex)}
              accessibilityActions={onSelectIndex && ADJUST_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                selectIndex(
                  (selectedIndex ?? 0) + (nativeEvent.actionName === "increment" ? 1 : -1),
                )
              }
              onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
              style={{ height: Math.max(height, labelBottom) }}
            >
              <BalancePlot
                geometry={geometry}
                width={width}
                height={height}
                bufferAmount={bufferAmount}
                lowestPoint={hasLowestMarker ? lowestPoint : undefined}
                selectedPoint={selectedIndex === undefined ? undefined : getPoint(selectedIndex)}
              />
              {hasLowestMarker && (
                <LowestBalanceLabel balance={lowestBalance} point={lowestPoint} plotWidth={width} />
              )}
            </View>
          </GestureDetector>
          <DateAxis startDate={getDay(0).date} endDate={getDay(lastIndex).date} today={today} />
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spacing.sm },
});
