import { planTransactionSave, type Transaction } from "@paytide/shared";
import { toByteArray } from "base64-js";

import { useChoiceDialog, useFormatAmount } from "@/components/ui";
import { useSaveEventChanges } from "@/features/schedules";
import { buildMediaPath } from "@/services/media/mediaPaths";
import type { MediaStore } from "@/services/media/MediaStore";
import type { EncodedPhoto } from "@/services/photos/PhotoService";
import { useServices } from "@/services/ServicesProvider";
import { showToast } from "@/services/toast";
import { createRecordId, useBudgetData, useToday } from "@/store";

import type { TransactionFields } from "./entryForm";
import { resolveBillLink } from "./resolveBillLink";

type SaveTransaction = (fields: TransactionFields, photo: EncodedPhoto | null) => Promise<boolean>;

const PHOTO_NOT_STORED_MESSAGE =
  "The photo couldn't be stored. Free up some space on your phone, or remove the photo and save again.";

/** Stores `photo` before its record, and removes it again when the record is not saved. */
async function saveWithPhoto(
  mediaStore: MediaStore,
  { path, photo }: { path: string; photo: EncodedPhoto },
  saveRecord: () => Promise<boolean>,
): Promise<boolean> {
  try {
    await mediaStore.put(path, toByteArray(photo.base64));
  } catch {
    showToast({ type: "error", message: PHOTO_NOT_STORED_MESSAGE });
    return false;
  }
  const isSaved = await saveRecord();
  if (!isSaved) {
    mediaStore.remove(path).catch((error) => console.warn(`Could not remove ${path}`, error));
  }
  return isSaved;
}

/** Returns the function that adds a transaction or, given `transaction`, edits that one. */
export function useSaveTransaction(transaction?: Transaction): SaveTransaction {
  const { mediaStore } = useServices();
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const requestChoice = useChoiceDialog();
  const saveEventChanges = useSaveEventChanges();

  function saveRecord(fields: TransactionFields, isRemainderDue: boolean): Promise<boolean> {
    const changes = planTransactionSave(budgetData, {
      transactionId: transaction?.id ?? createRecordId(),
      fields,
      remainderBillId: isRemainderDue ? createRecordId() : undefined,
      today,
    });
    const kind = fields.amount < 0 ? "refund" : "expense";
    const successMessage = `${formatAmount(Math.abs(fields.amount))} ${kind} saved`;
    return saveEventChanges(changes, { successMessage, canUndo: true });
  }

  return async (enteredFields, photo) => {
    const context = { budgetData, today, formatAmount, requestChoice };
    const link = await resolveBillLink(enteredFields, transaction, context);
    if (!link) {
      return false;
    }
    if (!photo) {
      return saveRecord(link.fields, link.isRemainderDue);
    }
    const path = buildMediaPath(budgetData.budget.id, createRecordId(), "jpg");
    return saveWithPhoto(mediaStore, { path, photo }, () =>
      saveRecord({ ...link.fields, receiptPath: path }, link.isRemainderDue),
    );
  };
}
