import { getVendorCategory, suggestVendors, type VendorIndex } from "@paytide/shared";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import {
  AmountField,
  CATEGORY_OPTIONS,
  DateField,
  SelectInput,
  TextField,
} from "@/components/forms";
import { Chip, ChipGroup, ChipLayout, Column, getCategoryIcon, Row } from "@/components/ui";
import { useToday } from "@/store";

import type { EntryForm } from "./entryForm";

const KIND_OPTIONS = [
  { value: false, label: "Expense" },
  { value: true, label: "Refund" },
];

interface VendorProps {
  form: EntryForm;
  vendors: VendorIndex;
}

function VendorSuggestions({ form, vendors }: VendorProps): ReactElement | null {
  const typedText = useWatch({ control: form.control, name: "vendor" });
  const suggestions = suggestVendors(vendors, typedText).filter(
    ({ vendor }) => vendor !== typedText,
  );
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipLayout role="group" aria-label="Frequent vendors">
      {suggestions.map(({ vendor, category }) => (
        <Chip
          key={vendor}
          label={vendor}
          icon={getCategoryIcon(category)}
          onPress={() =>
            form.setValue("vendor", vendor, { shouldDirty: true, shouldValidate: true })
          }
        />
      ))}
    </ChipLayout>
  );
}

function CategoryField({ form: { control }, vendors }: VendorProps): ReactElement {
  const vendor = useWatch({ control, name: "vendor" });
  const { field } = useController({ control, name: "category" });
  return (
    <SelectInput
      label="Category"
      options={CATEGORY_OPTIONS}
      value={field.value ?? getVendorCategory(vendors, vendor)}
      onChange={field.onChange}
    />
  );
}

interface EntryFieldsProps extends VendorProps {
  receiptPanel: ReactElement | null;
  shouldFocusAmount: boolean;
}

export function EntryFields({
  form,
  vendors,
  receiptPanel,
  shouldFocusAmount,
}: EntryFieldsProps): ReactElement {
  const { control } = form;
  const today = useToday();
  const { field: refundField } = useController({ control, name: "isRefund" });

  return (
    <>
      <Row gap="md" align="stretch">
        {receiptPanel && <View style={styles.receipt}>{receiptPanel}</View>}
        <Column fill gap="lg">
          <ChipGroup
            label="Type"
            options={KIND_OPTIONS}
            value={refundField.value}
            onChange={refundField.onChange}
          />
          <AmountField
            control={control}
            name="amount"
            label="Amount"
            isLarge={!receiptPanel}
            autoFocus={shouldFocusAmount}
          />
          <Column gap="sm">
            <TextField
              control={control}
              name="vendor"
              label="Vendor"
              placeholder="Optional"
              autoCapitalize="words"
              autoCorrect={false}
            />
            {!receiptPanel && <VendorSuggestions form={form} vendors={vendors} />}
          </Column>
        </Column>
      </Row>
      <DateField control={control} name="date" label="Date" initialDate={today} />
      <CategoryField form={form} vendors={vendors} />
    </>
  );
}

const styles = StyleSheet.create({
  receipt: { width: "40%" },
});
