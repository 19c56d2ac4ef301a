/** Returns "Groceries · Receipt". Empty and absent parts are left out. */
export function joinCaptionParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
