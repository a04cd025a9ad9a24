import type { Clock } from '@/lib/services/Clock';
import type { Unsubscribe } from '@/lib/services/types';

/** A longer interval between ticks is a suspension, during which no response could be delivered. */
const MAX_TICK_INTERVAL_MS = 2000;

/** Calls `onExpiry` once the app has run for `durationMs`. */
export function startTimer(clock: Clock, durationMs: number, onExpiry: () => void): Unsubscribe {
  let remainingMs = durationMs;
  let previousMs = clock.getMonotonicMs();
  const unsubscribe = clock.subscribeToTicks(() => {
    const nowMs = clock.getMonotonicMs();
    remainingMs -= Math.min(nowMs - previousMs, MAX_TICK_INTERVAL_MS);
    previousMs = nowMs;
    if (remainingMs > 0) return;
    unsubscribe();
    onExpiry();
  });
  return unsubscribe;
}

export function waitForDuration(clock: Clock, durationMs: number): Promise<void> {
  return new Promise((resolve) => startTimer(clock, durationMs, resolve));
}
