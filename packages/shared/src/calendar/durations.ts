export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** A UTC day. A local day is an hour shorter or longer at a daylight-saving change. */
export const DAY_MS = 24 * HOUR_MS;
