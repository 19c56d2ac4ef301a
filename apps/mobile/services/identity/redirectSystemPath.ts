import { OPEN_ID_REDIRECT_PATH } from "./IdentityProvider";

/** Android also delivers the provider's redirect to the router, which must stay where it is. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(OPEN_ID_REDIRECT_PATH) ? null : path;
}
