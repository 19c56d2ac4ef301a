import type { FuelEconomy } from "@paytide/shared";
import type { ReactElement } from "react";

import { AppText, Card, Column, MoneyText, Notice, Row, SpacedRow } from "@/components/ui";

import { EconomyChart } from "./EconomyChart";

const MAX_CHART_INTERVAL_COUNT = 20;

export function EconomyCard({ intervals, average }: FuelEconomy): ReactElement {
  if (!average) {
    return (
      <Notice
        icon="info-circle"
        message="Your fuel use shows here once you've logged two full tanks in a row."
      />
    );
  }
  return (
    <Card>
      <SpacedRow align="flex-start">
        <Column>
          <AppText variant="caption" color="muted">
            Average fuel use
          </AppText>
          <Row gap="xs" align="baseline">
            <AppText variant="figure">{average.litresPer100Km.toFixed(1)}</AppText>
            <AppText variant="caption" color="muted">
              L/100 km
            </AppText>
          </Row>
        </Column>
        <Column align="flex-end">
          <AppText variant="caption" color="muted">
            Cost per km
          </AppText>
          <MoneyText variant="figure" amount={Math.round(average.centsPerKm)} />
        </Column>
      </SpacedRow>
      <EconomyChart intervals={intervals.slice(-MAX_CHART_INTERVAL_COUNT)} />
    </Card>
  );
}
