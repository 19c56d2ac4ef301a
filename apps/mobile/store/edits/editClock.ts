import type { EditClock } from "@paytide/shared";

import type { SessionContext } from "../EngineDependencies";

/** A smaller difference is network latency, and not worth a write. */
const MIN_OFFSET_CHANGE_MS = 1_000;

export function getEditClock({ clock, database }: SessionContext): EditClock {
  const { deviceId, serverOffsetMs } = database.account;
  return { nowMs: clock.getTimeMs() + serverOffsetMs, deviceId };
}

export async function saveServerTime(
  { clock, database }: SessionContext,
  serverTimeMs: number,
): Promise<void> {
  const serverOffsetMs = serverTimeMs - clock.getTimeMs();
  if (Math.abs(serverOffsetMs - database.account.serverOffsetMs) >= MIN_OFFSET_CHANGE_MS) {
    await database.saveAccount({ serverOffsetMs });
  }
}
