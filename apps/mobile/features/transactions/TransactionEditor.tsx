import { indexVendors, type Transaction } from "@paytide/shared";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { Keyboard } from "react-native";

import { FormScreen, useZodForm } from "@/components/forms";
import { Column } from "@/components/ui";
import type { EncodedPhoto } from "@/services/photos/PhotoService";
import { useBudgetData } from "@/store";

import { BillLinkField } from "./BillLinkField";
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
import { ReceiptPanel, StoredReceiptPanel } from "./ReceiptPanel";
import { ReceiptViewer } from "./ReceiptViewer";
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
  const [viewedUri, setViewedUri] = useState<string | null>(null);

  function saveFields(fields: TransactionFields): Promise<boolean> {
    const isEdit = transaction && initialTransaction;
    return saveTransaction(
      isEdit ? applyEditedFields(transaction, initialTransaction, fields) : fields,
      photo,
    );
  }

  function openViewer(uri: string): void {
    Keyboard.dismiss();
    setViewedUri(uri);
  }

  function removePhoto(): void {
    setPhoto(null);
    pathField.onChange(null);
    setViewedUri(null);
  }

  function renderReceiptPanel(): ReactElement | null {
    if (photo) {
      return <ReceiptPanel uri={photo.uri} onOpen={openViewer} />;
    }
    return pathField.value ? (
      <StoredReceiptPanel path={pathField.value} onOpen={openViewer} />
    ) : null;
  }

  return (
    <>
      <Column fill collapsable={false} aria-hidden={viewedUri !== null}>
        <FormScreen
          title={title}
          actions={actions}
          form={form}
          hasUnsavedDefaults={scannedPhoto !== undefined}
          onSubmit={(values) => saveFields(toTransactionFields(values, vendors))}
        >
          {notice}
          <EntryFields
            form={form}
            vendors={vendors}
            receiptPanel={renderReceiptPanel()}
            shouldFocusAmount={!transaction && !scannedPhoto}
          />
          <BillLinkField form={form} />
          <SafeToSpendPreview form={form} vendors={vendors} transactionId={transaction?.id} />
        </FormScreen>
      </Column>
      {viewedUri !== null && (
        <ReceiptViewer uri={viewedUri} onRemove={removePhoto} onClose={() => setViewedUri(null)} />
      )}
    </>
  );
}
