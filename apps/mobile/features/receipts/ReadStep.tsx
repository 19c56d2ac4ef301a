import { readReceiptContract } from "@paytide/shared";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { BackendError } from "@/services/backend/BackendClient";
import type { EncodedPhoto } from "@/services/photos/PhotoService";
import { useServices } from "@/services/ServicesProvider";
import { useBudgetAccess } from "@/store";

import { ConnectionRequired } from "./ConnectionRequired";
import { ReadingProgress } from "./ReadingProgress";
import { ReviewForm } from "./ReviewForm";

/** Covers a slow upload and a cold start of the reader. */
const READ_TIMEOUT_MS = 90_000;

export function ReadStep({ photo }: { photo: EncodedPhoto }): ReactElement {
  const { backend } = useServices();
  const { budgetId } = useBudgetAccess();
  const [isSkipped, setIsSkipped] = useState(false);

  const { data, error, status, isFetching, refetch } = useQuery({
    queryKey: ["readReceipt", photo.uri],
    queryFn: () =>
      backend.callFunction(
        readReceiptContract,
        { budgetId, imageBase64: photo.base64 },
        { timeoutMs: READ_TIMEOUT_MS },
      ),
    // Each reading counts towards a daily limit and replaces the form, so only Retry repeats it.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });

  if (isSkipped) {
    return <ReviewForm photo={photo} />;
  }
  if (isFetching) {
    return <ReadingProgress uri={photo.uri} onEnterManually={() => setIsSkipped(true)} />;
  }
  if (error instanceof BackendError && error.kind === "unreachable") {
    return <ConnectionRequired onRetry={refetch} onEnterManually={() => setIsSkipped(true)} />;
  }
  return <ReviewForm key={status} photo={photo} fields={data} error={error} onRetry={refetch} />;
}
