import { planTransactionDeletion, type Transaction } from "@paytide/shared";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";

import { DeletedRecordScreen, IconButton, navigateBack } from "@/components/ui";
import { useBudgetData, useSaveChanges, useToday } from "@/store";

import { TransactionEditor, useEntryForm } from "./TransactionEditor";

const TITLE = "Edit transaction";

interface EditFormProps {
  transaction: Transaction;
  onDelete: (transaction: Transaction) => void;
}

function EditForm({ transaction, onDelete }: EditFormProps): ReactElement {
  const form = useEntryForm(transaction);
  return (
    <TransactionEditor
      title={TITLE}
      form={form}
      transaction={transaction}
      actions={
        <IconButton
          icon="trash-o"
          label="Delete transaction"
          color="red"
          onPress={() => onDelete(transaction)}
        />
      }
    />
  );
}

export function EditTransactionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const budgetData = useBudgetData();
  const today = useToday();
  const transaction = budgetData.transactions.find((record) => record.id === id);
  const saveChanges = useSaveChanges();
  const [isDeleted, setIsDeleted] = useState(false);

  // An effect, so that the form and its guard against unsaved input have unmounted first.
  useEffect(() => {
    if (isDeleted) {
      navigateBack();
    }
  }, [isDeleted]);

  async function deleteTransaction(record: Transaction): Promise<void> {
    const changes = planTransactionDeletion(budgetData, { transaction: record, today });
    const options = { successMessage: "Transaction deleted", canUndo: true };
    setIsDeleted(await saveChanges(changes, options));
  }

  if (transaction) {
    return <EditForm key={id} transaction={transaction} onDelete={deleteTransaction} />;
  }
  return <DeletedRecordScreen title={TITLE} />;
}
