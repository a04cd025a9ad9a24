/** A counter may rise by `base + perSec` × the seconds since it last changed. */
interface RiseLimit {
  base: number;
  perSec: number;
}

/** The base covers a step of 0.1 mi. */
export const DISTANCE_RISE_LIMIT: RiseLimit = { base: 161, perSec: 8 };
export const ENERGY_RISE_LIMIT: RiseLimit = { base: 15, perSec: 1 };

export interface TimedValue {
  value: number;
  timeMs: number;
}

/** A treadmill's cumulative counter, which may start anywhere, reset, read zero for a while, dip or spike. */
export interface Counter {
  /** The value above which a rise counts, and when it was reached. */
  baseline: TimedValue;
  /** The latest plausible non-zero value, else 0. It is below the baseline during a dip. */
  latestValue: number;
  /** A 0 has been read since `latestValue`. The next non-zero value distinguishes a reset from a pause. */
  hasReadZero: boolean;
  /** A value past the rise limit. It becomes the baseline if the counter rises plausibly from it. */
  outlier: TimedValue | null;
}

export function createCounter(value: number, timeMs: number): Counter {
  return { baseline: { value, timeMs }, latestValue: value, hasReadZero: false, outlier: null };
}

export function resetCounter(counter: Counter): void {
  Object.assign(counter, createCounter(0, counter.baseline.timeMs));
}

function isPlausibleRise(from: TimedValue, to: TimedValue, { base, perSec }: RiseLimit): boolean {
  return to.value > from.value && to.value - from.value <= base + (perSec * (to.timeMs - from.timeMs)) / 1000;
}

/** Applies one reading and returns the rise to credit. */
export function updateCounter(counter: Counter, reading: TimedValue, limit: RiseLimit): number {
  const { value } = reading;
  if (value === 0) {
    counter.hasReadZero = true;
    return 0;
  }
  const isReset = value < (counter.hasReadZero ? counter.latestValue : counter.latestValue / 2);
  const baseline = isReset ? { ...counter.baseline, value: 0 } : counter.baseline;
  let rise = 0;
  if (value > baseline.value) {
    // An outlier that repeats, or counts down like a target, stays one although the limit grows with time.
    const { outlier } = counter;
    if (outlier && value <= outlier.value && outlier.value - value <= limit.base) {
      outlier.value = value;
      return 0;
    }
    const origin = [outlier, baseline].find((from) => from && isPlausibleRise(from, reading, limit));
    if (!origin) {
      counter.outlier = reading;
      return 0;
    }
    rise = value - origin.value;
    counter.baseline = reading;
  }
  counter.latestValue = value;
  counter.hasReadZero = false;
  counter.outlier = null;
  return rise;
}
