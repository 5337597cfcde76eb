import type { Clock } from '@/services/device/device';

export interface ManualClock extends Clock {
  /** Moves the time forward and calls the timers that have become due. */
  advanceTime(durationMs: number): void;
  /** Sets the time, as the phone's settings do. Timers are not affected. */
  setTime(time: Date): void;
}

export const START_TIME = new Date('2026-03-10T09:00:00Z');

export function createManualClock(startTime = START_TIME): ManualClock {
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  let originMs = startTime.getTime();
  let elapsedMs = 0;
  return {
    now: () => new Date(originMs + elapsedMs),
    startTimer(callback, delayMs) {
      const timer = { dueMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime(durationMs) {
      elapsedMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueMs <= elapsedMs && timers.delete(timer)) timer.callback();
      }
    },
    setTime(time) {
      originMs = time.getTime() - elapsedMs;
    },
  };
}
