import { pickEditedFields, type Bill } from "@paytide/shared";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { FormScreen, useZodForm } from "@/components/forms";
import { ChipScroller, DeletedRecordScreen } from "@/components/ui";
import { useSaveSource } from "@/features/schedules";
import { createRecordId, useBudgetData, useToday } from "@/store";
import { spacing } from "@/theme";

import { BillFields } from "./BillFields";
import { billFormSchema, buildBillFormValues } from "./billForm";
import { listSuggestedBills, type CommonBill } from "./commonBills";
import { SuggestionChip } from "./SuggestionChip";

/** Edits the bill that the route's `id` names, or adds one when the route has none. */
export function BillEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const bill = useBudgetData().bills.find((record) => record.id === id);
  return id !== undefined && !bill ? (
    <DeletedRecordScreen title="Bill" />
  ) : (
    <BillEditor bill={bill} />
  );
}

function BillEditor({ bill }: { bill: Bill | undefined }): ReactElement {
  const today = useToday();
  const { bills } = useBudgetData();
  const saveSource = useSaveSource();
  const [sourceId] = useState(() => bill?.id ?? createRecordId());
  const [openedBill] = useState(bill);
  const form = useZodForm(billFormSchema, buildBillFormValues(bill, today));

  function applySuggestion({ name, category, frequency }: CommonBill): void {
    form.setValue("name", name, { shouldValidate: true });
    form.setValue("category", category);
    form.setValue("frequency", frequency);
  }

  return (
    <FormScreen
      title={bill ? "Edit bill" : "Add bill"}
      form={form}
      onSubmit={(fields) =>
        saveSource({ recordType: "bill", sourceId, fields: pickEditedFields(openedBill, fields) })
      }
    >
      {!bill && (
        <ChipScroller aria-label="Common bills" style={styles.suggestions}>
          {listSuggestedBills(bills).map((suggestion) => (
            <SuggestionChip key={suggestion.name} bill={suggestion} onSelect={applySuggestion} />
          ))}
        </ChipScroller>
      )}
      <BillFields form={form} sourceId={sourceId} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexGrow: 0, marginHorizontal: -spacing.lg },
});
