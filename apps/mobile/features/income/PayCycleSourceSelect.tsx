import { findPrimaryIncomeSource, type IncomeListItem } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SelectInput } from "@/components/forms";
import { describeSchedule } from "@/features/schedules";
import { useBudgetData, useSaveChanges, useToday } from "@/store";
import { spacing } from "@/theme";

import { canSetPayCycle } from "./incomeGroups";

/** Chooses the income whose paydays start pay cycles. Hidden unless there is a choice. */
export function PayCycleSourceSelect({
  items,
}: {
  items: readonly IncomeListItem[];
}): ReactElement | null {
  const budgetData = useBudgetData();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const options = items.filter(canSetPayCycle).map(({ source }) => ({
    value: source.id,
    label: source.name,
    caption: describeSchedule(source),
  }));
  if (options.length < 2) {
    return null;
  }

  function savePrimarySource(primaryIncomeSourceId: string): Promise<boolean> {
    return saveChanges(
      [{ recordType: "budget", recordId: budgetData.budget.id, fields: { primaryIncomeSourceId } }],
      { successMessage: "Pay cycle changed", canUndo: true },
    );
  }

  return (
    <View style={styles.container}>
      <SelectInput
        label="Pay cycles follow"
        hint="Its paydays start each pay cycle. Safe to spend looks to your next pay from any job."
        options={options}
        value={findPrimaryIncomeSource(budgetData, { today })?.id ?? null}
        onChange={savePrimarySource}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.xl },
});
