import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { FieldFrame } from "@/components/forms";
import { Chip, ChipLayout } from "@/components/ui";
import { useBudgetData } from "@/store";

import { listLeaveIncomes, type LeaveFields, type LeaveFormValues } from "./leaveForm";

interface IncomeChoiceFieldProps {
  control: Control<LeaveFormValues, unknown, LeaveFields>;
}

/** Hidden when there is nothing to choose: the leave already applies to the only income. */
export function IncomeChoiceField({ control }: IncomeChoiceFieldProps): ReactElement | null {
  const incomes = listLeaveIncomes(useBudgetData());
  const { field, fieldState } = useController({ control, name: "incomeSourceIds" });
  const selectedIds = incomes.map(({ id }) => id).filter((id) => field.value?.includes(id) ?? true);
  if (incomes.length <= 1 && selectedIds.length === incomes.length) {
    return null;
  }

  function toggleIncome(sourceId: string): void {
    const otherIds = selectedIds.filter((id) => id !== sourceId);
    field.onChange(selectedIds.includes(sourceId) ? otherIds : [...otherIds, sourceId]);
  }

  return (
    <FieldFrame label="Leave from" error={fieldState.error?.message}>
      <ChipLayout role="group" aria-label="Leave from">
        {incomes.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            icon={selectedIds.includes(id) ? "check-square" : "square-o"}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleIncome(id)}
          />
        ))}
      </ChipLayout>
    </FieldFrame>
  );
}
