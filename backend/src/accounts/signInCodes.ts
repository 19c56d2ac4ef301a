import { randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

import { MINUTE_MS, SIGN_IN_CODE_LIMITS } from "@paytide/shared";
import { Timestamp, type DocumentReference, type Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { createHashedId } from "../database/references";

const { digitCount, lifetimeMinutes, attemptsPerCode } = SIGN_IN_CODE_LIMITS;
const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

const storedCodeSchema = z.object({
  salt: z.instanceof(Uint8Array),
  hash: z.instanceof(Uint8Array),
  attemptCount: z.int(),
  expiresAt: z.custom<Timestamp>((value) => value instanceof Timestamp),
});

interface CodeOperation {
  email: string;
  code: string;
  now: Date;
}

/** A slow hash, because a fast one of so few possible codes is reversed within their lifetime. */
function hashCode(code: string, salt: Uint8Array): Promise<Buffer> {
  return promisify<string, Uint8Array, number, Buffer>(scrypt)(code, salt, HASH_BYTE_COUNT);
}

export function getSignInCodeReference(firestore: Firestore, email: string): DocumentReference {
  return firestore.collection("signInCodes").doc(createHashedId(email));
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, "0");
}

/** Stores the hash of `code` in place of any earlier code of `email`. */
export async function storeSignInCode(
  firestore: Firestore,
  { email, code, now }: CodeOperation,
): Promise<void> {
  const salt = randomBytes(SALT_BYTE_COUNT);
  await getSignInCodeReference(firestore, email).set({
    salt,
    hash: await hashCode(code, salt),
    attemptCount: 0,
    expiresAt: new Date(now.getTime() + lifetimeMinutes * MINUTE_MS),
  });
}

/** Deletes a correct code and counts a wrong one. A used or exhausted code is "expired" too. */
export function redeemSignInCode(
  firestore: Firestore,
  { email, code, now }: CodeOperation,
): Promise<"accepted" | "wrongCode" | "expiredCode"> {
  const reference = getSignInCodeReference(firestore, email);
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const storedCode = storedCodeSchema.optional().parse(snapshot.data());
    if (
      !storedCode ||
      storedCode.expiresAt.toDate() <= now ||
      storedCode.attemptCount >= attemptsPerCode
    ) {
      return "expiredCode";
    }
    if (!timingSafeEqual(await hashCode(code, storedCode.salt), storedCode.hash)) {
      transaction.update(reference, { attemptCount: storedCode.attemptCount + 1 });
      return "wrongCode";
    }
    transaction.delete(reference);
    return "accepted";
  });
}
