import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";

/** Stands in for the store's renewal or cancellation of the subscription of `email`. */
export async function setSubscriptionExpiry(email: string, expiresAt: string) {
  const { auth, firestore } = getEmulatorAdmin();
  const { uid } = await auth.getUserByEmail(email);
  await firestore.doc(`users/${uid}`).update({ tierExpiresAt: expiresAt });
  await firestore.doc(`budgets/${uid}`).update({ ownerTierExpiresAt: expiresAt });
}
