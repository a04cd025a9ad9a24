import type { TimedValue } from './counter';

/** Covers rounding and the delay of a packet. */
const TOLERANCE_SEC = 5;
const CLOCK_DRIFT_FRACTION = 0.02;
/** The fraction of an outage through which the timer must have run. The remainder allows for rests. */
const MIN_RUN_FRACTION = 0.8;

/** The console's timer. */
export interface ElapsedTime {
  /** The latest non-zero value, else 0, and when it was last read. */
  elapsed: TimedValue | null;
  /** The last change was a rise. False on consoles that count down. */
  isElapsedAscending: boolean;
}

interface ElapsedChange {
  /** `jump`: a console that had read only 0 now reports an earlier total. */
  type: 'none' | 'step' | 'reset' | 'jump';
  /** How long the timer ran since it was last read. */
  runSec: number;
}

export function updateElapsedTime(state: ElapsedTime, reading: TimedValue): ElapsedChange {
  const previous = state.elapsed;
  if (reading.value === 0 && previous?.value) return { type: 'none', runSec: 0 };
  state.elapsed = reading;
  if (!previous) return { type: 'step', runSec: 0 };
  const changeSec = reading.value - previous.value;
  if (changeSec === 0) return { type: 'none', runSec: 0 };
  if (previous.value === 0 && changeSec > (reading.timeMs - previous.timeMs) / 1000 + TOLERANCE_SEC)
    return { type: 'jump', runSec: 0 };
  const isReset = state.isElapsedAscending && changeSec < -TOLERANCE_SEC;
  state.isElapsedAscending = changeSec > 0;
  return isReset ? { type: 'reset', runSec: reading.value } : { type: 'step', runSec: Math.abs(changeSec) };
}

/** Whether a change across an outage continues the run from before it. */
export function isSameRun(
  { elapsed, isElapsedAscending }: ElapsedTime,
  { type, runSec }: ElapsedChange,
  outageSec: number,
): boolean {
  const toleranceSec = TOLERANCE_SEC + outageSec * CLOCK_DRIFT_FRACTION;
  if (!elapsed || type !== 'step' || runSec === 0 || runSec > outageSec + toleranceSec) return false;
  // A timer that has run for longer than the outage cannot have been reset in it.
  return runSec >= outageSec * MIN_RUN_FRACTION || (isElapsedAscending && elapsed.value > outageSec + toleranceSec);
}
