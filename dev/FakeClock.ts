import type { Clock } from '@/lib/services/Clock';
import type { Unsubscribe } from '@/lib/services/types';

const INITIAL_UPTIME_MS = 30 * 24 * 3_600_000;

/** Moves only when told to. Assign `epochMs` or `utcOffsetSec` to change the phone's clock or time zone. */
export class FakeClock implements Clock {
  monotonicMs = INITIAL_UPTIME_MS;
  epochMs = Date.UTC(2027, 0, 5, 18);
  utcOffsetSec = 0;
  private readonly listeners = new Set<() => void>();

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  getEpochMs(): number {
    return this.epochMs;
  }

  getUtcOffsetSec(): number {
    return this.utcOffsetSec;
  }

  subscribeToTicks(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Emits no tick, like a phone whose timers are suspended. */
  advanceTime(durationMs: number): void {
    this.monotonicMs += durationMs;
    this.epochMs += durationMs;
  }

  emitTick(): void {
    for (const listener of this.listeners) listener();
  }
}
