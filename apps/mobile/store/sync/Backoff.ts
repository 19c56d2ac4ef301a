import type { Clock } from "../clock";

const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** A retry timer whose delay doubles after each consecutive failure. */
export class Backoff {
  private delayMs = INITIAL_DELAY_MS;
  private cancelTimer: (() => void) | null = null;

  constructor(private readonly clock: Clock) {}

  scheduleRetry(callback: () => void): void {
    this.cancelRetry();
    this.cancelTimer = this.clock.startTimer(callback, this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
  }

  cancelRetry(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  resetDelay(): void {
    this.delayMs = INITIAL_DELAY_MS;
  }
}
