import {
  formatCycleCount,
  formatDateRange,
  getOutgoingAmount,
  isDateInRange,
  type Cents,
  type ReportSummary,
} from "@paytide/shared";
import { useState, type ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { AppText, Card, Column, Divider, Icon, MoneyText, Row, SpacedRow } from "@/components/ui";
import { triggerHaptic } from "@/services/haptics";
import type { ColorName } from "@/theme";

import { CycleBars } from "./CycleBars";

const WIDE_COLUMNS = { width: 80, maxCount: 3 };
const NARROW_COLUMNS = { width: 50, maxCount: 6 };

/** Money in and out for each cycle. Its `key` must change with the range. */
export function CycleChartCard({ summary }: { summary: ReportSummary }): ReactElement {
  const { cycles, today } = summary;
  const currentIndex = Math.max(
    cycles.findIndex((cycle) => isDateInRange(today, cycle)),
    0,
  );
  const [selectedIndex, setSelectedIndex] = useState(currentIndex);
  const selectedCycle = cycles[selectedIndex] ?? summary;
  const maxAmount = Math.max(
    1,
    ...cycles.flatMap((cycle) => [cycle.income, getOutgoingAmount(cycle)]),
  );
  const { width, maxCount } = cycles.length > WIDE_COLUMNS.maxCount ? NARROW_COLUMNS : WIDE_COLUMNS;

  function selectCycle(index: number): void {
    triggerHaptic("selection");
    setSelectedIndex(index);
  }

  return (
    <Card>
      <Column>
        <AppText variant="heading" role="heading">
          {formatDateRange(summary, today)}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatCycleCount(cycles)}
        </AppText>
      </Column>
      <FlatList
        horizontal
        data={cycles}
        keyExtractor={(cycle) => cycle.startDate}
        getItemLayout={(_cycles, index) => ({ index, length: width, offset: width * index })}
        initialScrollIndex={Math.max(Math.min(currentIndex - 2, cycles.length - maxCount), 0)}
        contentContainerStyle={styles.columns}
        renderItem={({ item, index }) => (
          <CycleBars
            cycle={item}
            maxAmount={maxAmount}
            width={width}
            isSelected={index === selectedIndex && cycles.length > 1}
            onPress={() => selectCycle(index)}
          />
        )}
      />
      <Divider />
      <Column gap="xs">
        <AppText variant="caption" color="muted">
          {formatDateRange(selectedCycle)}
        </AppText>
        <SpacedRow>
          <LegendAmount label="In" color="green" amount={selectedCycle.income} />
          <LegendAmount label="Out" color="bills" amount={getOutgoingAmount(selectedCycle)} />
        </SpacedRow>
      </Column>
    </Card>
  );
}

function LegendAmount(props: { label: string; color: ColorName; amount: Cents }): ReactElement {
  return (
    <Row accessible>
      <Icon name="circle" size={9} color={props.color} />
      <AppText variant="caption" color="secondary">
        {props.label}
      </AppText>
      <MoneyText variant="label" amount={props.amount} />
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, justifyContent: "space-around" },
});
