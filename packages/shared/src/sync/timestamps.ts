import { z } from "zod";

import { MINUTE_MS } from "../calendar";

const TIME_DIGIT_COUNT = 14;
const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

/** `<zero-padded epoch milliseconds>_<device id>`: string order is time order, then device order. */
export const timestampSchema = z.string().regex(/^\d{14}_[A-Za-z0-9]{1,32}$/);
export type EditTimestamp = string;

export function formatTimestamp(timeMs: number, deviceId: string): EditTimestamp {
  return `${String(timeMs).padStart(TIME_DIGIT_COUNT, "0")}_${deviceId}`;
}

/** Stamps a default value, which fills an absent field and never replaces a stored one. */
export const DEFAULT_VALUE_TIMESTAMP = formatTimestamp(0, "0");

function getTimestampMs(timestamp: EditTimestamp): number {
  return Number(timestamp.slice(0, TIME_DIGIT_COUNT));
}

/** Returns a timestamp at `nowMs`, or just after the latest of `previousTimestamps`. */
export function createTimestamp(
  nowMs: number,
  deviceId: string,
  previousTimestamps: readonly (EditTimestamp | undefined)[],
): EditTimestamp {
  const minTimes = previousTimestamps.map(
    (timestamp) => getTimestampMs(timestamp ?? DEFAULT_VALUE_TIMESTAMP) + 1,
  );
  return formatTimestamp(Math.max(Math.round(nowMs), ...minTimes), deviceId);
}

export function isTimestampAhead(timestamp: EditTimestamp, serverTimeMs: number): boolean {
  return getTimestampMs(timestamp) > serverTimeMs + MAX_CLOCK_LEAD_MS;
}
