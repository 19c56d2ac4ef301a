import { listNextBills } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { RowGroup, usePagedItems } from "@/components/ui";
import { BillRow, BillSuggestions } from "@/features/bills";
import { useBudgetData, useToday } from "@/store";

import { StepFrame, type StepProps } from "./StepFrame";

const INITIAL_BILL_COUNT = 30;

function openNewBill(): void {
  router.navigate("/bill/new");
}

export function BillsStep({ flow }: StepProps): ReactElement {
  const budgetData = useBudgetData();
  const nextBills = listNextBills(budgetData, { today: useToday() });
  const { visibleItems, showMoreButton } = usePagedItems(budgetData.bills, INITIAL_BILL_COUNT);
  return (
    <StepFrame flow={flow} initialAction={{ label: "Add a bill", onPress: openNewBill }}>
      {budgetData.bills.length > 0 && (
        <RowGroup>
          {visibleItems.map((bill) => (
            <BillRow
              key={bill.id}
              bill={bill}
              next={nextBills.find(({ sourceId }) => sourceId === bill.id)}
              onPress={() => router.navigate(`/bill/${bill.id}`)}
            />
          ))}
        </RowGroup>
      )}
      {showMoreButton}
      <BillSuggestions />
    </StepFrame>
  );
}
