import { formatDate, type Cents, type SimulationComparison } from "@paytide/shared";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Line } from "react-native-svg";

import { BalanceChart } from "@/components/charts";
import { AppText, Card, Column, MoneyText, Row, SpacedRow } from "@/components/ui";
import { useToday, useUserSettings } from "@/store";
import { colors } from "@/theme";

import { DifferenceText } from "./DifferenceText";

/** Owns the selected day, so that touching the chart recomputes no forecast. */
export function ComparisonChartCard({ real, simulated }: SimulationComparison): ReactElement {
  const today = useToday();
  const { bufferAmount } = useUserSettings();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const dayIndex = selectedIndex ?? real.days.length - 1;
  const realDay = real.days[dayIndex] ?? real.lastDay;
  const simulatedDay = simulated.days[dayIndex] ?? simulated.lastDay;

  return (
    <Card>
      <Column accessible testID="simulation-difference">
        <AppText variant="caption" color="muted">
          Difference by {formatDate(realDay.date, "dayMonthYear")}
        </AppText>
        <DifferenceText variant="figure" amount={simulatedDay.balance - realDay.balance} />
      </Column>
      <BalanceChart
        days={simulated.days}
        comparisonDays={real.days}
        today={today}
        bufferAmount={bufferAmount}
        hasLowestMarker
        selectedIndex={selectedIndex}
        onSelectIndex={setSelectedIndex}
      />
      <SpacedRow>
        <LineLegend label="Real plan" balance={realDay.balance} isDashed />
        <LineLegend label="Simulation" balance={simulatedDay.balance} />
      </SpacedRow>
    </Card>
  );
}

interface LineLegendProps {
  label: string;
  balance: Cents;
  isDashed?: boolean;
}

function LineLegend({ label, balance, isDashed }: LineLegendProps): ReactElement {
  return (
    <Column accessible style={styles.legend}>
      <Row>
        <Svg width={16} height={4}>
          <Line
            x2={16}
            y1={2}
            y2={2}
            stroke={isDashed ? colors.muted : colors.accent}
            strokeWidth={2}
            strokeDasharray={isDashed ? "4 2" : undefined}
          />
        </Svg>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
      </Row>
      <MoneyText amount={balance} color={isDashed ? "secondary" : "text"} />
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 1 },
});
