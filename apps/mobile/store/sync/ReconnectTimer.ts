import type { Clock } from "../clock";

/**
 * The first delay lets a brief interruption end by itself. The later ones grow, so that a slow
 * handshake on a weak signal can finish.
 */
const INITIAL_DELAYS_MS = [2_000, 15_000, 30_000];
const MAX_DELAY_MS = 60_000;

/**
 * Replaces the listeners' connection for as long as it is down. Firestore alone waits up to ten
 * minutes for a stalled handshake, and on a phone it does not notice that the network is back.
 */
export class ReconnectTimer {
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly resetConnection: () => void,
  ) {}

  /** Does nothing while the timer is running. */
  start(): void {
    if (!this.cancelTimer) {
      this.scheduleAttempt(0);
    }
  }

  stop(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  /** Does nothing unless the timer is running. */
  skipDelay(): void {
    if (this.cancelTimer) {
      this.cancelTimer();
      this.runAttempt(0);
    }
  }

  private scheduleAttempt(attemptIndex: number): void {
    const delayMs = INITIAL_DELAYS_MS[attemptIndex] ?? MAX_DELAY_MS;
    this.cancelTimer = this.clock.startTimer(() => this.runAttempt(attemptIndex), delayMs);
  }

  private runAttempt(attemptIndex: number): void {
    this.scheduleAttempt(attemptIndex + 1);
    this.resetConnection();
  }
}
