import type { Clock } from "@/store/clock";

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

export function flushPromises() {
  return new Promise<void>((resolve) => setImmediate(resolve));
}

export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(public timeMs: number) {}

  getTimeMs() {
    return this.timeMs;
  }

  startTimer(callback: () => void, delayMs: number) {
    const timer = { dueTimeMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Runs the timers that fall due within `durationMs` in order, with their promise callbacks. */
  async advanceTime(durationMs: number) {
    const endTimeMs = this.timeMs + durationMs;
    await flushPromises();
    let timer = this.findNextTimer();
    while (timer && timer.dueTimeMs <= endTimeMs) {
      this.timers.delete(timer);
      this.timeMs = Math.max(this.timeMs, timer.dueTimeMs);
      timer.callback();
      await flushPromises();
      timer = this.findNextTimer();
    }
    this.timeMs = endTimeMs;
  }

  private findNextTimer(): Timer | undefined {
    return [...this.timers].sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }
}
