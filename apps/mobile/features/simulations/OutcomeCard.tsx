import { formatDateFromToday, type BalancePoint, type SimulationComparison } from "@paytide/shared";
import type { ReactElement } from "react";

import { AmountChangeRow, AppText, Card, Divider, Row, SpacedRow } from "@/components/ui";
import { useToday, useUserSettings } from "@/store";

export function OutcomeCard({ real, simulated }: SimulationComparison): ReactElement {
  const today = useToday();
  const { bufferAmount } = useUserSettings();

  function describeDay(day: BalancePoint | null): string {
    return day ? formatDateFromToday(day.date, today) : "None";
  }

  const realText = describeDay(real.firstDayBelowBuffer);
  const simulatedText = describeDay(simulated.firstDayBelowBuffer);
  return (
    <Card testID="simulation-outcome">
      <AmountChangeRow
        label="Lowest balance"
        before={real.minBalancePoint.balance}
        after={simulated.minBalancePoint.balance}
      />
      <Divider />
      <SpacedRow accessible>
        <AppText>{bufferAmount > 0 ? "First day under buffer" : "First day overdrawn"}</AppText>
        <Row>
          {realText !== simulatedText && (
            <AppText variant="caption" color="muted">
              {realText} →
            </AppText>
          )}
          <AppText variant="bodyStrong" color={simulated.firstDayBelowBuffer ? "amber" : "text"}>
            {simulatedText}
          </AppText>
        </Row>
      </SpacedRow>
    </Card>
  );
}
