import { httpsCallable, type Functions } from "firebase/functions";

import { awaitBackendRequest, DEFAULT_TIMEOUT_MS } from "./awaitBackendRequest";
import type { BackendClient } from "./BackendClient";

export function createBackendClient(functions: Functions): BackendClient {
  return {
    callFunction(contract, request, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const sendRequest = httpsCallable(functions, contract.name, { timeout: timeoutMs });
      const response = sendRequest(request).then(({ data }) => contract.responseSchema.parse(data));
      // The SDK's own timeout starts only after it has an ID token, and a token refresh can stall.
      return awaitBackendRequest(response, timeoutMs);
    },
  };
}
