import { listNextBills } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { RowGroup } from "@/components/ui";
import { BillRow, BillSuggestions } from "@/features/bills";
import { useBudgetData, useToday } from "@/store";

import { StepFrame, type StepProps } from "./StepFrame";

function openNewBill(): void {
  router.navigate("/bill/new");
}

export function BillsStep({ flow }: StepProps): ReactElement {
  const budgetData = useBudgetData();
  const nextBills = listNextBills(budgetData, { today: useToday() });
  return (
    <StepFrame flow={flow} initialAction={{ label: "Add a bill", onPress: openNewBill }}>
      {budgetData.bills.length > 0 && (
        <RowGroup>
          {budgetData.bills.map((bill) => (
            <BillRow
              key={bill.id}
              bill={bill}
              next={nextBills.find(({ sourceId }) => sourceId === bill.id)}
              onPress={() => router.navigate(`/bill/${bill.id}`)}
            />
          ))}
        </RowGroup>
      )}
      <BillSuggestions />
    </StepFrame>
  );
}
