import type { TreadmillReading } from '@/lib/bluetooth/types';

import {
  type Counter,
  createCounter,
  DISTANCE_RISE_LIMIT,
  ENERGY_RISE_LIMIT,
  resetCounter,
  type TimedValue,
  updateCounter,
} from './counter';
import { ExpiringValues, VALUE_EXPIRY_MS } from './ExpiringValues';

const STOPPED_TIMEOUT_MS = 3000;
const ELAPSED_RESET_THRESHOLD_SEC = 5;
/** Allows for rounding and for a console clock that drifts from the phone's. */
const ELAPSED_TOLERANCE = { baseSec: 5, fraction: 0.02 };

const COUNTER_LIMITS = { distanceM: DISTANCE_RISE_LIMIT, kcal: ENERGY_RISE_LIMIT };
const COUNTER_FIELDS = ['distanceM', 'kcal'] as const;

/** What outlives a drop or a crash, so that the counters give back what was missed. */
export interface TreadmillCounters {
  distanceM: Counter | null;
  kcal: Counter | null;
  hasDistanceRisen: boolean;
  /** The latest non-zero elapsed time, and when it was last read. */
  elapsed: TimedValue | null;
  /** The last change of the elapsed time was a rise. False on consoles that count down. */
  isElapsedAscending: boolean;
  wasBeltMoving: boolean;
}

/** What one record adds. */
export interface TreadmillIncrement {
  distanceRiseM: number;
  kcalRise: number;
  /** Speed × Δt since the previous speed, or 0 where it cannot be trusted. */
  integratedM: number;
  isDistanceAbsent: boolean;
  /** How long the belt ran in the silence that this record ends: by the elapsed time, else by distance and speed. */
  unobservedRunSec: number;
}

/** Follows one treadmill's records, with or without a workout, and turns them into current values and increments. */
export class TreadmillSensor {
  readonly values = new ExpiringValues<keyof TreadmillReading>();
  counters: TreadmillCounters = {
    distanceM: null,
    kcal: null,
    hasDistanceRisen: false,
    elapsed: null,
    isElapsedAscending: false,
    wasBeltMoving: false,
  };
  lastRecordMs = -Infinity;
  /** When the records began again after a drop or a silence. */
  private streamStartMs = 0;
  private elapsedChangeMs = -Infinity;
  private elapsedZeroMs = -Infinity;
  private distanceRiseMs = -Infinity;

  constructor(readonly deviceId: string | null) {}

  handleDisconnection(): void {
    this.values.clearValues();
    this.lastRecordMs = -Infinity;
  }

  /** The latest non-zero value of each counter, or null before the first record that holds one. */
  getLatestCounterReading(): TreadmillReading | null {
    const { distanceM, kcal, elapsed } = this.counters;
    return distanceM && { distanceM: distanceM.latestValue, kcal: kcal?.latestValue, elapsedSec: elapsed?.value };
  }

  /** Takes over counters from another process, whose monotonic clock was `offsetMs` behind this one's. */
  restoreCounters(counters: TreadmillCounters, offsetMs: number): void {
    const timedValues = COUNTER_FIELDS.flatMap((field) => [counters[field]?.baseline, counters[field]?.outlier]);
    for (const timedValue of [...timedValues, counters.elapsed]) if (timedValue) timedValue.timeMs += offsetMs;
    this.counters = counters;
    this.values.clearValues();
  }

  /** Makes only later increases count. An expired counter takes its next value as the baseline. */
  rebaseCounters(nowMs: number): void {
    for (const field of COUNTER_FIELDS) {
      const counter = this.values.getValue(field, nowMs) === null ? null : this.counters[field];
      if (counter) counter.baseline = { value: counter.latestValue, timeMs: nowMs };
      this.counters[field] = counter;
    }
  }

  /** Some treadmills alternate record layouts, so the first record after a silence may lack the elapsed time. */
  isAwaitingElapsed({ elapsedSec }: TreadmillReading, nowMs: number): boolean {
    const isStreamNew = nowMs - this.lastRecordMs > VALUE_EXPIRY_MS || nowMs - this.streamStartMs <= VALUE_EXPIRY_MS;
    return (
      isStreamNew &&
      elapsedSec === undefined &&
      this.counters.elapsed !== null &&
      this.values.getValue('elapsedSec', nowMs) === null
    );
  }

  /** For the first elapsed time after a silence: until when it shows that the belt kept running, if it shows that. */
  findUnobservedRunEndMs({ elapsedSec, speedMps }: TreadmillReading, nowMs: number): number | null {
    const { elapsed, isElapsedAscending, wasBeltMoving } = this.counters;
    if (!elapsed || !elapsedSec || nowMs - elapsed.timeMs <= VALUE_EXPIRY_MS || !(wasBeltMoving || speedMps))
      return null;
    const silenceSec = (nowMs - elapsed.timeMs) / 1000;
    const runSec = (elapsedSec - elapsed.value) * (isElapsedAscending ? 1 : -1);
    const toleranceSec = ELAPSED_TOLERANCE.baseSec + silenceSec * ELAPSED_TOLERANCE.fraction;
    // An elapsed time longer than the silence cannot have been reset in it, so it is still the same run.
    const isSameRun =
      runSec >= silenceSec - toleranceSec ||
      (isElapsedAscending && wasBeltMoving && elapsedSec > silenceSec + toleranceSec);
    return isSameRun && runSec > 0 && runSec <= silenceSec + toleranceSec
      ? Math.min(nowMs, elapsed.timeMs + runSec * 1000)
      : null;
  }

  applyRecord(reading: TreadmillReading, nowMs: number): TreadmillIncrement {
    const previousElapsed = this.counters.elapsed;
    const wasDistanceExpired = this.values.getValue('distanceM', nowMs) === null;
    const wasElapsedExpired = this.values.getValue('elapsedSec', nowMs) === null;
    if (nowMs - this.lastRecordMs > VALUE_EXPIRY_MS) this.streamStartMs = nowMs;
    this.lastRecordMs = nowMs;
    const isElapsedReset = this.updateElapsed(reading, nowMs);
    const distanceRiseM = this.updateCounterField('distanceM', reading, isElapsedReset, nowMs);
    const kcalRise = this.updateCounterField('kcal', reading, isElapsedReset, nowMs);
    if (distanceRiseM > 0) {
      this.distanceRiseMs = nowMs;
      this.counters.hasDistanceRisen = true;
    }

    const previousSpeed = this.values.getTimedValue('speedMps', nowMs);
    this.values.setValues(reading, nowMs);
    const elapsedReadMs = this.values.getTimedValue('elapsedSec', nowMs)?.timeMs;
    const isElapsedFrozen =
      elapsedReadMs !== undefined &&
      this.counters.elapsed !== null &&
      elapsedReadMs - this.elapsedChangeMs >= STOPPED_TIMEOUT_MS;
    const isStopped =
      isElapsedFrozen && this.counters.isElapsedAscending && nowMs - this.distanceRiseMs >= STOPPED_TIMEOUT_MS;
    const speedMps = isStopped ? 0 : reading.speedMps;
    if (isStopped) this.values.setValues({ speedMps }, nowMs);
    if (speedMps != null) this.counters.wasBeltMoving = speedMps > 0;

    const isDistanceAbsent =
      this.values.getValue('distanceM', nowMs) === null &&
      (this.counters.distanceM === null || nowMs - this.streamStartMs > VALUE_EXPIRY_MS);
    const isElapsedRunning = nowMs - this.elapsedChangeMs < STOPPED_TIMEOUT_MS;
    // Some treadmills keep sending the last speed after a stop, so a counter at rest needs other evidence of movement.
    const canIntegrate = this.counters.hasDistanceRisen && !isDistanceAbsent ? isElapsedRunning : !isElapsedFrozen;
    const integratedM =
      canIntegrate && previousSpeed && speedMps != null
        ? (((previousSpeed.value + speedMps) / 2) * (nowMs - previousSpeed.timeMs)) / 1000
        : 0;
    const elapsedRiseSec =
      wasElapsedExpired && reading.elapsedSec
        ? Math.abs(reading.elapsedSec - (isElapsedReset ? 0 : (previousElapsed?.value ?? 0)))
        : 0;
    const unobservedRunSec =
      elapsedRiseSec || (wasDistanceExpired && distanceRiseM > 0 ? Math.round(distanceRiseM / (speedMps ?? 0)) : 0);
    return { distanceRiseM, kcalRise, integratedM, isDistanceAbsent, unobservedRunSec };
  }

  /** Returns true when the elapsed time shows that the console was reset. */
  private updateElapsed({ elapsedSec }: TreadmillReading, nowMs: number): boolean {
    if (elapsedSec === 0) this.elapsedZeroMs = nowMs;
    if (!elapsedSec) return false;
    const { counters } = this;
    const previousSec = counters.elapsed?.value;
    counters.elapsed = { value: elapsedSec, timeMs: nowMs };
    if (previousSec === elapsedSec) return false;
    this.elapsedChangeMs = nowMs;
    if (previousSec === undefined) {
      // A console that has read only 0 and leaps ahead was hiding an earlier total, which is the real baseline.
      const leapSec = elapsedSec - (nowMs - this.elapsedZeroMs) / 1000;
      if (leapSec > ELAPSED_TOLERANCE.baseSec) {
        for (const field of COUNTER_FIELDS) if (counters[field]?.latestValue === 0) counters[field] = null;
      }
      return false;
    }
    const isReset = counters.isElapsedAscending && previousSec - elapsedSec > ELAPSED_RESET_THRESHOLD_SEC;
    counters.isElapsedAscending = elapsedSec > previousSec;
    return isReset;
  }

  private updateCounterField(
    field: (typeof COUNTER_FIELDS)[number],
    reading: TreadmillReading,
    isElapsedReset: boolean,
    nowMs: number,
  ): number {
    const value = reading[field];
    const counter = this.counters[field];
    const previousValue = this.values.getValue(field, nowMs);
    // A timer that wraps, or starts a cool-down, falls while the counters visibly go on.
    const isContinuous = !!previousValue && (value ?? previousValue) >= previousValue;
    if (counter && isElapsedReset && !isContinuous) resetCounter(counter);
    if (value == null) return 0;
    if (counter) return updateCounter(counter, { value, timeMs: nowMs }, COUNTER_LIMITS[field]);
    this.counters[field] = createCounter(value, nowMs);
    return 0;
  }
}
