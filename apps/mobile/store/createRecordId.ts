import { getRandomBytes } from "expo-crypto";
import { v4 as createUuid } from "uuid";

const UUID_BYTE_COUNT = 16;

/** Hermes has no global `crypto`, so uuid receives its random bytes from expo-crypto. */
export function createRecordId(): string {
  return createUuid({ random: getRandomBytes(UUID_BYTE_COUNT) });
}
