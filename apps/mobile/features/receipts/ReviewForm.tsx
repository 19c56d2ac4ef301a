import type { ReceiptFields } from "@paytide/shared";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui";
import { TransactionEditor, useEntryForm } from "@/features/transactions";
import type { EncodedPhoto } from "@/services/photos/PhotoService";
import { useToday } from "@/store";

import { describeFailure, describeFields } from "./describeReading";

interface ReviewFormProps {
  photo: EncodedPhoto;
  /** Absent when the reading failed or was skipped. */
  fields?: ReceiptFields;
  error?: Error | null;
  onRetry?: () => void;
}

export function ReviewForm({ photo, fields, error, onRetry }: ReviewFormProps): ReactElement {
  const today = useToday();
  const form = useEntryForm({
    source: "scan",
    amount: fields?.total ?? undefined,
    vendor: fields?.vendor ?? undefined,
    date: fields?.date ?? null,
  });
  const notice = error ? describeFailure(error) : fields && describeFields(fields, today);
  // Another reading would replace what the user has typed.
  const canRetry = notice?.canRetry && onRetry && !form.formState.isDirty;

  return (
    <TransactionEditor
      title="Review receipt"
      form={form}
      scannedPhoto={photo}
      notice={
        notice && (
          <Notice
            tone={notice.tone}
            icon={notice.tone === "green" ? "check" : "exclamation-triangle"}
            message={notice.message}
            action={canRetry ? { label: "Retry", onPress: onRetry } : undefined}
          />
        )
      }
    />
  );
}
