/** What the store tells the app's users. */
export const MESSAGES = {
  saveFailedOnFullDisk:
    "That wasn't saved. Your phone may be out of storage: free up some space and try again.",
  syncFailedOnFullDisk:
    "Paytide can't store updates. Your phone may be out of storage: free up some space to keep syncing.",
  saveFailed: "That wasn't saved. Please try again.",
  recordDeleted: "That has been deleted, so your change wasn't saved.",
  cacheCorrupt:
    "Some data on this phone couldn't be read. Figures may be incomplete until it downloads again.",
  queueCorrupt:
    "An unsent change on this phone couldn't be read. Please check your latest entries.",
  tokenRejected:
    "Paytide couldn't confirm your sign-in. Your changes are safe on this phone while it tries again.",
  sessionEnded: "You've been signed out. Sign in again to pick up where you left off.",
};

export function formatRefusedMessage(userMessage: string): string {
  return `A change was undone. ${userMessage}`;
}

export function formatHeldMessage(userMessage: string): string {
  return `A change is on hold. ${userMessage}`;
}

export function formatRevokedMessage(budgetName: string): string {
  return `You no longer have access to the shared budget “${budgetName}”, so it was removed from this phone.`;
}
