import { LIMITS, readReceiptContract } from "@paytide/shared";
import type { FunctionsErrorCode } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";

import type { BackendDependencies } from "../BackendDependencies";
import { defineCallable, type Callable } from "../callable/defineCallable";
import { createRefusal } from "../callable/refusal";
import { requireActiveUser } from "../callable/requireUser";
import { requireBudgetAccess } from "../database/budgets";
import { consumeUsage, getDailyPeriod, refundUsage } from "../database/usageCounter";
import { decodeReceiptImage, ReceiptImageError } from "./image/decodeReceiptImage";
import type { GrayscaleImage } from "./image/grayscaleImage";
import type { ReceiptReader } from "./ReceiptReader";

interface Dependencies extends Pick<BackendDependencies, "firestore" | "getNow"> {
  getReceiptReader: () => ReceiptReader;
}

const USER_MESSAGES = {
  imageTooLarge: "That photo is over 5 MB. Crop it or choose a smaller one.",
  tooManyPixels: "That photo is over 64 megapixels. Crop it or choose a smaller one.",
  notAnImage: "That file isn't a photo Paytide can read. Choose a JPEG, PNG or WebP image.",
  corruptImage: "That photo is damaged and can't be opened. Take it again or choose another.",
  dailyLimitReached: `You've used today's ${LIMITS.scansPerDay} scans. You can still type this one in.`,
  readerUnavailable: "Paytide couldn't read the receipt just now. Try again, or type it in.",
};

export function createReadReceipt({ firestore, getNow, getReceiptReader }: Dependencies): Callable {
  return defineCallable(
    readReceiptContract,
    async ({ budgetId, imageBase64 }, context) => {
      const { id: userId } = await requireActiveUser(firestore, context);
      const now = getNow();
      await requireBudgetAccess(firestore, { budgetId, userId, now });
      const image = await decodeUpload(imageBase64);

      const counter = {
        key: `scans:${userId}`,
        userId,
        period: getDailyPeriod(now),
      };
      const { isAllowed } = await consumeUsage(firestore, counter, LIMITS.scansPerDay);
      if (!isAllowed) {
        throw createScanRefusal("dailyLimitReached", "resource-exhausted");
      }

      try {
        return await getReceiptReader().readFields(image);
      } catch (error) {
        logger.error("ReceiptReader.readFields failed", error);
        await refundUsage(firestore, counter);
        throw createScanRefusal("readerUnavailable", "unavailable");
      }
    },
    // The default concurrency of 80 would exhaust the memory with decoded images.
    { memory: "2GiB", concurrency: 2, timeoutSeconds: 120 },
  );
}

async function decodeUpload(imageBase64: string): Promise<GrayscaleImage> {
  try {
    return await decodeReceiptImage(Buffer.from(imageBase64, "base64"));
  } catch (error) {
    if (error instanceof ReceiptImageError) {
      throw createScanRefusal(error.reason, "invalid-argument");
    }
    throw error;
  }
}

function createScanRefusal(reason: keyof typeof USER_MESSAGES, code: FunctionsErrorCode): Error {
  return createRefusal({ reason, userMessage: USER_MESSAGES[reason] }, code);
}
