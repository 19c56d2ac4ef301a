import {
  buildDeleteChange,
  findEntryExpense,
  getEntryExpenseId,
  pickChangedFields,
  planTransactionDeletion,
  planTransactionSave,
  transactionSchema,
  type RecordChange,
  type Vehicle,
  type VehicleEntry,
} from "@paytide/shared";
import { useState } from "react";

import { useChoiceDialog, useFormatAmount } from "@/components/ui";
import { useSaveEventChanges } from "@/features/schedules";
import { resolveBillLink } from "@/features/transactions";
import { createRecordId, useBudgetData, useToday } from "@/store";

const ENTRY_KINDS = {
  fuelEntry: { noun: "Fill-up", category: "Fuel" },
  serviceEntry: { noun: "Service", category: "Car" },
} as const;

type Payment = Pick<VehicleEntry, "date" | "cost">;

/** Each action resolves to whether it was saved. */
interface EntryActions {
  saveEntry: (values: Payment & { isExpense: boolean }) => Promise<boolean>;
  deleteEntry: () => Promise<boolean>;
}

/** Saves or deletes a fuel or service entry together with its expense. Without `entry`, adds one. */
export function useEntryActions(
  recordType: keyof typeof ENTRY_KINDS,
  vehicle: Vehicle,
  entry: VehicleEntry | undefined,
): EntryActions {
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const requestChoice = useChoiceDialog();
  const saveEventChanges = useSaveEventChanges();
  const [recordId] = useState(() => entry?.id ?? createRecordId());
  const { noun, category } = ENTRY_KINDS[recordType];
  const transactionId = getEntryExpenseId(recordId);
  const expense = findEntryExpense(budgetData, recordId);

  function planExpenseDeletion(): RecordChange[] {
    return expense ? planTransactionDeletion(budgetData, { transaction: expense, today }) : [];
  }

  /** Resolves to null when the user cancels. Edits made in Transactions are otherwise kept. */
  async function planExpense({ date, cost }: Payment): Promise<RecordChange[] | null> {
    const payment = { date, amount: cost };
    const fields =
      expense && entry
        ? { ...expense, ...pickChangedFields({ date: entry.date, amount: entry.cost }, payment) }
        : transactionSchema.parse({ ...payment, category, vendor: vehicle.name });
    const link = await resolveBillLink(fields, expense, {
      budgetData,
      today,
      formatAmount,
      requestChoice,
    });
    if (!link) {
      return null;
    }
    // The id is deterministic, so an expense that was deleted earlier has to be restored.
    const liveFields = expense ? link.fields : { ...link.fields, isDeleted: false };
    const remainderBillId = link.isRemainderDue ? createRecordId() : undefined;
    return planTransactionSave(budgetData, {
      transactionId,
      fields: liveFields,
      remainderBillId,
      today,
    });
  }

  return {
    async saveEntry({ isExpense, ...values }) {
      const expenseChanges = isExpense ? await planExpense(values) : planExpenseDeletion();
      const fields = entry
        ? pickChangedFields<Payment>(entry, values)
        : { ...values, vehicleId: vehicle.id };
      return (
        expenseChanges !== null &&
        saveEventChanges([{ recordType, recordId, fields }, ...expenseChanges], {
          successMessage: `${noun} saved`,
        })
      );
    },

    async deleteEntry() {
      const entryDeletion = buildDeleteChange(recordType, recordId);
      const changes = expense
        ? await requestChoice({
            title: "Delete its expense too?",
            message: `This is also in Transactions as an expense of ${formatAmount(expense.amount)}.`,
            choices: [
              {
                label: "Delete both",
                value: [entryDeletion, ...planExpenseDeletion()],
                variant: "destructive",
              },
              { label: "Keep the expense", value: [entryDeletion], variant: "secondary" },
            ],
          })
        : [entryDeletion];
      return (
        changes !== null &&
        saveEventChanges(changes, { successMessage: `${noun} deleted`, canUndo: true })
      );
    },
  };
}
