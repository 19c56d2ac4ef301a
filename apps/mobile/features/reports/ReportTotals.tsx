import type { ReportSummary } from "@paytide/shared";
import type { ReactElement } from "react";

import { MoneyText, RowGroup, SummaryRow } from "@/components/ui";

export function ReportTotals({ summary }: { summary: ReportSummary }): ReactElement {
  return (
    <RowGroup>
      <SummaryRow label="Opening balance">
        <MoneyText amount={summary.openingBalance} />
      </SummaryRow>
      <SummaryRow label="Income">
        <MoneyText
          amount={summary.income}
          showPlusSign
          color={summary.income > 0 ? "green" : "text"}
        />
      </SummaryRow>
      <SummaryRow label="Bills">
        <MoneyText amount={-summary.bills} />
      </SummaryRow>
      <SummaryRow label="Spending">
        <MoneyText amount={-summary.spending} showPlusSign />
      </SummaryRow>
      <SummaryRow label="Balance updates">
        <MoneyText amount={summary.balanceUpdates} showPlusSign />
      </SummaryRow>
      <SummaryRow
        isTotal
        label="Closing balance"
        badge={summary.isClosingForecast ? { label: "Forecast" } : undefined}
      >
        <MoneyText
          amount={summary.closingBalance}
          color={summary.closingBalance < 0 ? "red" : "text"}
        />
      </SummaryRow>
    </RowGroup>
  );
}
