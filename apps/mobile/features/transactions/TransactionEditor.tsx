import { indexVendors, type Transaction } from "@paytide/shared";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useController } from "react-hook-form";

import { FormScreen, useZodForm } from "@/components/forms";
import type { EncodedPhoto } from "@/services/photos/PhotoService";
import { useBudgetData } from "@/store";

import { EntryFields } from "./EntryFields";
import {
  applyEditedFields,
  buildEntryInput,
  entryFormSchema,
  toTransactionFields,
  type EntryForm,
  type TransactionDraft,
  type TransactionFields,
} from "./entryForm";
import { LinkedBillNotice } from "./LinkedBillNotice";
import { ReceiptPanel, StoredReceiptPanel } from "./ReceiptPanel";
import { SafeToSpendPreview } from "./SafeToSpendPreview";
import { useSaveTransaction } from "./useSaveTransaction";

export function useEntryForm(draft: TransactionDraft): EntryForm {
  return useZodForm(entryFormSchema, buildEntryInput(draft));
}

interface TransactionEditorProps {
  title: string;
  form: EntryForm;
  /** The transaction to edit. Without it, Save adds one. */
  transaction?: Transaction;
  /** A photo that Save stores with the transaction. */
  scannedPhoto?: EncodedPhoto;
  notice?: ReactNode;
  actions?: ReactNode;
}

export function TransactionEditor({
  title,
  form,
  transaction,
  scannedPhoto,
  notice,
  actions,
}: TransactionEditorProps): ReactElement {
  const { transactions } = useBudgetData();
  const vendors = useMemo(() => indexVendors(transactions), [transactions]);
  const saveTransaction = useSaveTransaction(transaction);
  const [initialTransaction] = useState(transaction);
  const [photo, setPhoto] = useState(scannedPhoto ?? null);
  const { field: pathField } = useController({ control: form.control, name: "receiptPath" });
  const { field: billField } = useController({ control: form.control, name: "billOccurrenceId" });

  function saveFields(fields: TransactionFields): Promise<boolean> {
    const isEdit = transaction && initialTransaction;
    return saveTransaction(
      isEdit ? applyEditedFields(transaction, initialTransaction, fields) : fields,
      photo,
    );
  }

  function renderReceiptPanel(): ReactElement | null {
    if (photo) {
      return <ReceiptPanel uri={photo.uri} onRemove={() => setPhoto(null)} />;
    }
    return pathField.value ? (
      <StoredReceiptPanel path={pathField.value} onRemove={() => pathField.onChange(null)} />
    ) : null;
  }

  return (
    <FormScreen
      title={title}
      actions={actions}
      form={form}
      hasUnsavedDefaults={photo !== null}
      onSubmit={(values) => saveFields(toTransactionFields(values, vendors))}
    >
      {notice}
      <LinkedBillNotice
        occurrenceId={billField.value ?? null}
        onUnlink={() => billField.onChange(null)}
      />
      <EntryFields
        form={form}
        vendors={vendors}
        receiptPanel={renderReceiptPanel()}
        shouldFocusAmount={!transaction && !scannedPhoto}
      />
      <SafeToSpendPreview form={form} vendors={vendors} transactionId={transaction?.id} />
    </FormScreen>
  );
}
