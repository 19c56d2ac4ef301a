import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { FormSheet, useZodForm } from "@/components/forms";
import { Chip, ChipLayout } from "@/components/ui";
import { useSaveSource } from "@/features/schedules";
import { createRecordId, useBudgetData, useToday } from "@/store";

import { billFormSchema, buildBillFormValues } from "./billForm";
import { BillPaymentFields } from "./BillPaymentFields";
import { listSuggestedBills, type CommonBill } from "./commonBills";
import { SuggestionChip } from "./SuggestionChip";

/** Common bills that the budget lacks. A tap opens a short form that saves one. */
export function BillSuggestions(): ReactElement {
  const { bills } = useBudgetData();
  const [selectedBill, setSelectedBill] = useState<CommonBill | null>(null);
  return (
    <>
      <ChipLayout>
        {listSuggestedBills(bills).map((bill) => (
          <SuggestionChip key={bill.name} bill={bill} onSelect={setSelectedBill} />
        ))}
        <Chip label="Something else" icon="plus" onPress={() => router.navigate("/bill/new")} />
      </ChipLayout>
      {selectedBill && (
        <SuggestedBillSheet bill={selectedBill} onClose={() => setSelectedBill(null)} />
      )}
    </>
  );
}

function SuggestedBillSheet({
  bill,
  onClose,
}: {
  bill: CommonBill;
  onClose: () => void;
}): ReactElement {
  const today = useToday();
  const saveSource = useSaveSource();
  const form = useZodForm(billFormSchema, { ...buildBillFormValues(undefined, today), ...bill });
  return (
    <FormSheet
      title={bill.name}
      form={form}
      onSubmit={(fields) => saveSource({ recordType: "bill", sourceId: createRecordId(), fields })}
      onClose={onClose}
    >
      <BillPaymentFields control={form.control} />
    </FormSheet>
  );
}
