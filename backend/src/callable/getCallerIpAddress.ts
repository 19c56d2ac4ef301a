import type { CallableRequest } from "firebase-functions/https";

/** Google's front end appends the caller's address. The caller can forge the entries before it. */
export function getCallerIpAddress({ rawRequest }: CallableRequest): string {
  return String(rawRequest.headers["x-forwarded-for"] ?? "").replace(/^.*,\s*/, "");
}
