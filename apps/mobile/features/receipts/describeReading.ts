import { addMonths, type IsoDate, type ReceiptFields } from "@paytide/shared";

import { BackendError } from "@/services/backend/BackendClient";

interface ReadingNotice {
  tone: "green" | "amber";
  message: string;
  canRetry?: boolean;
}

const FIELD_NAMES = ["total", "vendor", "date"] as const;

export function describeFields(fields: ReceiptFields, today: IsoDate): ReadingNotice {
  const missingNames = FIELD_NAMES.filter((name) => fields[name] === null);
  if (missingNames.length === FIELD_NAMES.length) {
    return { tone: "amber", message: "Paytide couldn't make out this receipt. Type it in below." };
  }
  if (missingNames.length > 0) {
    return {
      tone: "amber",
      message: `Paytide couldn't read the ${missingNames.join(" or ")}. Fill in what's missing.`,
    };
  }
  // A misread year would leave the expense out of today's balance without the user noticing.
  if (fields.date && (fields.date > today || fields.date < addMonths(today, -2))) {
    return {
      tone: "amber",
      message: `Check the date: it reads as ${fields.date > today ? "in the future" : "over two months ago"}.`,
    };
  }
  return { tone: "green", message: "Receipt read. Check it against the photo." };
}

export function describeFailure(error: Error): ReadingNotice {
  const refusal = error instanceof BackendError ? error.refusal : null;
  return {
    tone: "amber",
    message:
      refusal?.userMessage ?? "Paytide couldn't read this receipt. Try again, or type it in.",
    canRetry: !refusal || refusal.reason === "readerUnavailable",
  };
}
