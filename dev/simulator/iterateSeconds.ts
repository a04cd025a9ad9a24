import type { FakeClock } from '../FakeClock';

/** Moves `clock` to `endMs`, stopping at each whole second (yields true) and at an end between two (yields false). */
export function* iterateSeconds(clock: FakeClock, endMs: number): Generator<boolean> {
  while (clock.monotonicMs < endMs) {
    const nextSecondMs = (Math.floor(clock.monotonicMs / 1000) + 1) * 1000;
    clock.advanceTime(Math.min(nextSecondMs, endMs) - clock.monotonicMs);
    yield nextSecondMs <= endMs;
  }
}
