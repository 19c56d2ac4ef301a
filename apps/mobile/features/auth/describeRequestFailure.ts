import { AuthError, type AuthErrorReason } from "@/services/auth/AuthService";
import { BackendError } from "@/services/backend/BackendClient";

interface RequestFailure {
  title?: string;
  message: string;
  /** True when the same request can succeed later. */
  canRetry?: boolean;
}

const UNKNOWN_FAILURE = { message: "Something went wrong at our end.", canRetry: true };

const FAILURES_BY_REASON: Record<AuthErrorReason, RequestFailure> = {
  invalidCredentials: {
    message: "That e-mail and password don't match. Check them and try again.",
  },
  invalidEmail: { message: "Check the e-mail address for a typo." },
  emailInUse: UNKNOWN_FAILURE,
  weakPassword: { message: "That password is too easy to guess. Try a longer one." },
  providerRefused: { message: "That sign-in wasn't accepted. Use an e-mailed code instead." },
  differentAccount: { message: "That's a different account. Choose the one you use for Paytide." },
  tooManyAttempts: { message: "Too many tries. Wait a few minutes, or use an e-mailed code." },
  unreachable: {
    title: "Needs connection",
    message: "Check your signal or Wi-Fi.",
    canRetry: true,
  },
  timeout: { message: "That took too long. Your signal may be weak.", canRetry: true },
  unknown: UNKNOWN_FAILURE,
};

/** Returns what to tell the user about a failed Firebase Auth or Cloud Functions request. */
export function describeRequestFailure(error: Error): RequestFailure {
  if (error instanceof AuthError) {
    return FAILURES_BY_REASON[error.reason];
  }
  if (!(error instanceof BackendError)) {
    return UNKNOWN_FAILURE;
  }
  if (error.kind === "unreachable" || error.kind === "timeout") {
    return FAILURES_BY_REASON[error.kind];
  }
  return error.refusal ? { message: error.refusal.userMessage } : UNKNOWN_FAILURE;
}
