import type { TreadmillReading } from '@/lib/bluetooth/types';

import {
  type Counter,
  createCounter,
  DISTANCE_RISE_LIMIT,
  ENERGY_RISE_LIMIT,
  resetCounter,
  updateCounter,
} from './counter';
import { type ElapsedTime, isSameRun, updateElapsedTime } from './elapsedTime';
import { ExpiringValues, VALUE_EXPIRY_MS } from './ExpiringValues';

const STOPPED_TIMEOUT_MS = 3000;
/** 54 km/h, above any treadmill. A faster reading is corrupt. */
const MAX_SPEED_MPS = 15;

const COUNTER_LIMITS = { distanceM: DISTANCE_RISE_LIMIT, kcal: ENERGY_RISE_LIMIT };
const COUNTER_FIELDS = ['distanceM', 'kcal'] as const;

/** Persists across a drop or a crash, so that the rise during it can be credited. */
export interface TreadmillCounters extends ElapsedTime {
  distanceM: Counter | null;
  kcal: Counter | null;
  hasDistanceRisen: boolean;
  wasBeltMoving: boolean;
}

/** Over 5 seconds in which no record had valid counters: a drop, a crash, or a console that reads 0. */
export interface Outage {
  startMs: number;
  /** The earliest time at which the belt can have run: later than `startMs` if records showed it stopped. */
  runStartMs: number;
  /** How long the belt ran in it: by the elapsed time, else by distance and speed. */
  runSec: number;
  isSameRun: boolean;
}

/** What one record adds. */
export interface TreadmillIncrement {
  distanceRiseM: number;
  kcalRise: number;
  /** The outage that this record ends, in which the rises happened. */
  outage: Outage | null;
  /** Speed × Δt since the previous speed, or 0 where it cannot be trusted. */
  integratedM: number;
  isDistanceAbsent: boolean;
}

/** Converts one treadmill's records, with or without a workout, into current values and increments. */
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
  /** The time of the first record after a drop or an expiry. */
  private streamStartMs = 0;
  private countersReadMs = Infinity;
  private elapsedChangeMs = -Infinity;
  private stoppedReadMs = -Infinity;
  private distanceRiseMs = -Infinity;

  constructor(readonly deviceId: string | null) {}

  handleDisconnection(): void {
    this.values.clearValues();
    this.lastRecordMs = -Infinity;
  }

  /** Loads counters that another process stored at `storedMs`, on a clock `offsetMs` behind this one's. */
  restoreCounters(counters: TreadmillCounters, storedMs: number, offsetMs: number): void {
    const timedValues = COUNTER_FIELDS.flatMap((field) => [counters[field]?.baseline, counters[field]?.outlier]);
    for (const timedValue of [...timedValues, counters.elapsed]) if (timedValue) timedValue.timeMs += offsetMs;
    this.counters = counters;
    this.countersReadMs = (counters.elapsed ?? counters.distanceM?.baseline)?.timeMs ?? storedMs + offsetMs;
  }

  /** Makes only later increases count. A counter whose current total is unknown takes its next value as the baseline. */
  rebaseCounters(nowMs: number): void {
    const { counters, values } = this;
    const isCurrent = this.countersReadMs >= this.streamStartMs;
    for (const field of COUNTER_FIELDS) {
      const value = values.getValue(field, nowMs);
      const counter = counters[field];
      if (value === null) counters[field] = null;
      else if (counter && isCurrent) counter.baseline = { value: counter.latestValue, timeMs: nowMs };
      else counters[field] = createCounter(value, nowMs);
    }
    const elapsed = values.getTimedValue('elapsedSec', nowMs);
    if (!elapsed || !isCurrent) counters.elapsed = elapsed && { ...elapsed };
    this.countersReadMs = nowMs;
  }

  applyRecord(reading: TreadmillReading, nowMs: number): TreadmillIncrement {
    const { counters, values } = this;
    if (nowMs - this.lastRecordMs > VALUE_EXPIRY_MS) this.streamStartMs = nowMs;
    this.lastRecordMs = nowMs;
    const previousSpeed = values.getTimedValue('speedMps', nowMs);
    // A timer that leaves 0 is running, even if it lands on its last non-zero value.
    if (reading.elapsedSec && values.getValue('elapsedSec', nowMs) === 0) this.elapsedChangeMs = nowMs;
    values.setValues(reading, nowMs);
    const rises = this.updateCounters(reading, nowMs);
    if (rises.distanceRiseM > 0) {
      this.distanceRiseMs = nowMs;
      counters.hasDistanceRisen = true;
    }

    const elapsed = values.getTimedValue('elapsedSec', nowMs);
    // A timer that stays at 0 without having risen is not implemented, or has counted down.
    const isElapsedStalled =
      elapsed !== null &&
      (elapsed.value > 0 || counters.isElapsedAscending) &&
      elapsed.timeMs - this.elapsedChangeMs >= STOPPED_TIMEOUT_MS;
    const isStopped =
      isElapsedStalled && counters.isElapsedAscending && nowMs - this.distanceRiseMs >= STOPPED_TIMEOUT_MS;
    let { speedMps } = reading;
    if (isStopped) speedMps = 0;
    else if (speedMps && speedMps > MAX_SPEED_MPS) speedMps = null;
    values.setValues({ speedMps }, nowMs);
    if (speedMps === 0 && this.countersReadMs >= this.streamStartMs) this.stoppedReadMs = nowMs;
    if (speedMps != null && nowMs - this.countersReadMs <= VALUE_EXPIRY_MS) counters.wasBeltMoving = speedMps > 0;

    const isDistanceAbsent =
      values.getValue('distanceM', nowMs) === null && (counters.distanceM === null || !this.isStreamNew(nowMs));
    // Some treadmills repeat the last speed after a stop, so an unchanged counter needs other evidence of movement.
    const canIntegrate =
      counters.hasDistanceRisen && !isDistanceAbsent
        ? nowMs - this.elapsedChangeMs < STOPPED_TIMEOUT_MS
        : !isElapsedStalled;
    const integratedM =
      canIntegrate && previousSpeed && speedMps != null
        ? (((previousSpeed.value + speedMps) / 2) * (nowMs - previousSpeed.timeMs)) / 1000
        : 0;
    return { ...rises, integratedM, isDistanceAbsent };
  }

  /** Some treadmills alternate record layouts, so a field that the first records lack may still come. */
  private isStreamNew(nowMs: number): boolean {
    return nowMs - this.streamStartMs <= VALUE_EXPIRY_MS;
  }

  private updateCounters(
    reading: TreadmillReading,
    nowMs: number,
  ): Pick<TreadmillIncrement, 'distanceRiseM' | 'kcalRise' | 'outage'> {
    const { counters, countersReadMs: startMs } = this;
    const { elapsedSec, distanceM, speedMps } = reading;
    const isAfterOutage = nowMs - startMs > VALUE_EXPIRY_MS;
    // Only the elapsed time distinguishes a reset from a continuation, so after an outage the counters wait for it.
    const hasValidCounters =
      !!elapsedSec || (!counters.elapsed?.value && !!distanceM) || (!!speedMps && !this.isStreamNew(nowMs));
    const isDeferred = isAfterOutage && !hasValidCounters;
    const change = elapsedSec == null ? null : updateElapsedTime(counters, { value: elapsedSec, timeMs: nowMs });
    if (change && change.type !== 'none') this.elapsedChangeMs = nowMs;
    // A console that has only ever read 0 has no unreported rise to credit.
    if (hasValidCounters || !(counters.elapsed?.value || counters.distanceM?.latestValue)) this.countersReadMs = nowMs;

    const [distanceRiseM, kcalRise] = COUNTER_FIELDS.map((field) => {
      const value = this.values.getValue(field, nowMs);
      const counter = counters[field];
      // A timer that wraps, or starts a cool-down, falls while the counters keep rising.
      if (
        counter &&
        change?.type === 'reset' &&
        (isAfterOutage || counter.hasReadZero || (value ?? 0) < counter.latestValue)
      )
        resetCounter(counter);
      if (value === null) return 0;
      if (!counter || (counter.latestValue === 0 && (change?.type === 'jump' || (value === 0 && speedMps === 0)))) {
        counters[field] = createCounter(value, nowMs);
        return 0;
      }
      return isDeferred && value > 0 ? 0 : updateCounter(counter, { value, timeMs: nowMs }, COUNTER_LIMITS[field]);
    });
    if (!isAfterOutage || isDeferred) return { distanceRiseM, kcalRise, outage: null };

    const outageSec = (nowMs - startMs) / 1000;
    const runSec = Math.min(outageSec, change?.runSec || (distanceRiseM && distanceRiseM / (speedMps ?? 0)));
    const outage = {
      startMs,
      runStartMs: Math.max(startMs, this.stoppedReadMs),
      runSec: Math.round(runSec),
      isSameRun: change !== null && isSameRun(counters, change, outageSec),
    };
    return { distanceRiseM, kcalRise, outage };
  }
}
