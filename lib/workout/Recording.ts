import { DEVICE_KINDS, type DeviceKind, type TreadmillReading } from '@/lib/bluetooth/types';

import { createOdometer, creditIncrement, type Odometer } from './odometer';
import { Sensors } from './Sensors';
import { resolveKcal } from './totals';
import { appendToTrack, buildTrack, type Track } from './track';
import type { Outage } from './TreadmillSensor';
import type { Sample, Workout, WorkoutState } from './types';

const IDLE_TIMEOUT_SEC = 30 * 60;
/** The two taps of a double tap may fall into consecutive seconds. */
const MIN_INTERVAL_SEC = 2;
const RELEASE_TIMEOUT_SEC = 4 * 3600;

/** `idle` and `belt` end automatically when the belt moves. */
export type PauseReason = 'manual' | 'idle' | 'belt';

/** What a recording holds besides its samples, ranges and lap marks. It is stored as JSON with each write. */
export interface RecordingState {
  /** The last second that has been sampled or skipped. */
  t: number;
  /** An idle pause keeps storing samples, because a later record can reclassify it as a drop. */
  pause: { reason: PauseReason; startSec: number } | null;
  /** The last second with a moving belt or, until the belt has moved, with a heart rate. */
  lastActiveSec: number | null;
  hasBeltMoved: boolean;
  odometer: Odometer;
  hasUnsampledTotals: boolean;
  usedDevices: DeviceKind[];
}

export function createRecordingState(): RecordingState {
  return {
    t: 0,
    pause: null,
    lastActiveSec: null,
    hasBeltMoved: false,
    odometer: createOdometer(),
    hasUnsampledTotals: false,
    usedDevices: [],
  };
}

/** Rounds to the stored resolution, so that a sample is the same before and after the database. */
function roundToScale(value: number | null, scale: number): number | null {
  return value === null ? null : Math.round(value * scale) / scale;
}

/**
 * The state machine of one unfinished workout. Time is monotonic milliseconds, and `t` is 0 at `startMs`.
 * Call `advanceClock` before each other input and before each change to the sensors.
 */
export class Recording {
  track: Track;
  /** The setting "Pause with the belt". */
  pausesWithBelt = false;
  /** After a Resume, a belt that is still stopped must move before it can pause the workout again. */
  private canBeltPause = true;

  constructor(
    private readonly workout: Workout,
    readonly state: RecordingState,
    readonly samples: Sample[],
    private readonly sensors: Sensors,
    readonly startMs: number,
  ) {
    this.track = buildTrack(samples, workout.idleRanges);
    // A stored workout lists its open idle pause, which `getWorkout` adds again.
    if (state.pause?.reason === 'idle') this.workout = { ...workout, idleRanges: workout.idleRanges.slice(0, -1) };
  }

  /** A snapshot with an open idle pause closed at the current second. Its totals are not updated. */
  getWorkout(): Workout {
    const { pause, t } = this.state;
    const workout = { ...this.workout, state: this.getWorkoutState() };
    if (pause?.reason === 'idle') workout.idleRanges = [...workout.idleRanges, { startSec: pause.startSec, endSec: t }];
    return workout;
  }

  getWorkoutState(): Exclude<WorkoutState, 'completed'> {
    if (this.state.pause) return 'paused';
    return this.getDroppedDevices().length > 0 ? 'interrupted' : 'recording';
  }

  getDroppedDevices(): DeviceKind[] {
    return this.state.usedDevices.filter((kind) => this.sensors.connectedIds[kind] === null);
  }

  areDevicesReleased(): boolean {
    const { pause, t } = this.state;
    return pause !== null && t - pause.startSec >= RELEASE_TIMEOUT_SEC;
  }

  addConnectedDevices(): void {
    const { connectedIds } = this.sensors;
    this.state.usedDevices = DEVICE_KINDS.filter(
      (kind) => connectedIds[kind] !== null || this.state.usedDevices.includes(kind),
    );
    this.workout.treadmillId = connectedIds.treadmill ?? this.workout.treadmillId;
    this.workout.hrId = connectedIds.hr ?? this.workout.hrId;
  }

  /** The absence of a device that the runner continues without is neither a drop nor idleness. */
  removeDevice(kind: DeviceKind): void {
    const { state } = this;
    state.usedDevices = state.usedDevices.filter((usedKind) => usedKind !== kind);
    if (kind !== (state.hasBeltMoved ? 'treadmill' : 'hr')) return;
    state.hasBeltMoved = false;
    state.lastActiveSec = null;
  }

  /** Emits every sample that is due. Idempotent. */
  advanceClock(nowMs: number): void {
    if (this.convertToSec(nowMs) > this.state.t)
      this.emitSamples(nowMs, this.sensors, this.getDroppedDevices().length > 0);
  }

  /** Fills the time since a crash as a drop. */
  fillDowntime(nowMs: number): void {
    const { t, lastActiveSec } = this.state;
    // A workout without devices has no idle pause, so the whole downtime would count.
    if (lastActiveSec === null && this.convertToSec(nowMs) - t >= RELEASE_TIMEOUT_SEC) this.pauseTimer();
    this.emitSamples(nowMs, new Sensors(), true);
  }

  applyTreadmillRecord(reading: TreadmillReading, nowMs: number): void {
    const { state } = this;
    const increment = this.sensors.treadmill.applyRecord(reading, nowMs);
    const speedMps = this.sensors.treadmill.values.getValue('speedMps', nowMs);
    const requiresManualResume = this.requiresManualResume();
    const outageFraction = increment.outage && this.resolveOutage(increment.outage);
    if (speedMps && this.sensors.treadmill.counters.wasBeltMoving && !requiresManualResume) {
      this.endPause();
      this.canBeltPause = true;
    }
    const fraction = outageFraction ?? (requiresManualResume || state.pause?.reason === 'idle' ? 0 : 1);
    const addedM = creditIncrement(state.odometer, reading, increment, fraction);
    state.hasUnsampledTotals ||= addedM > 0 || increment.kcalRise * fraction > 0;
    if (addedM > 0 && !state.pause) this.markBeltActive(state.t + 1);
    if (speedMps === 0 && this.pausesWithBelt && this.canBeltPause)
      state.pause ??= { reason: 'belt', startSec: state.t };
  }

  pauseTimer(): void {
    const { pause, t } = this.state;
    if (pause?.reason !== 'idle') this.state.pause = { reason: 'manual', startSec: pause?.startSec ?? t };
  }

  resumeTimer(nowMs: number): void {
    if (!this.state.pause) return;
    // An automatic pause keeps the counters, since a later record can reclassify it as a drop.
    if (this.requiresManualResume()) this.sensors.treadmill.rebaseCounters(nowMs);
    this.endPause();
    this.canBeltPause = false;
  }

  markLap(): void {
    const t = this.track.points.at(-1)?.t;
    const { lapMarksSec } = this.workout;
    if (!this.state.pause && t !== undefined && t - (lapMarksSec.at(-1) ?? -Infinity) >= MIN_INTERVAL_SEC)
      lapMarksSec.push(t);
  }

  /**
   * The samples to store at Finish, at least one. The last includes the totals of the partial second after it,
   * so that both the time and the distance are the ones that the runner last saw.
   */
  getFinalSamples(): Sample[] {
    const { samples, state } = this;
    const current = this.createSample(state.t, this.sensors, false);
    const lastSample = samples.at(-1);
    if (!lastSample) return [{ ...current, t: 1 }];
    if (!state.hasUnsampledTotals) return [...samples];
    return [...samples.slice(0, -1), { ...lastSample, distanceM: current.distanceM, kcal: current.kcal }];
  }

  private convertToSec(timeMs: number): number {
    return Math.floor((timeMs - this.startMs) / 1000);
  }

  private endPause(): void {
    const { state } = this;
    if (!state.pause) return;
    this.workout.idleRanges = this.getWorkout().idleRanges;
    state.pause = null;
    if (state.lastActiveSec !== null) state.lastActiveSec = state.t + 1;
  }

  private requiresManualResume(): boolean {
    return this.state.pause?.reason === 'manual' || this.areDevicesReleased();
  }

  private isSampling(): boolean {
    const { pause } = this.state;
    return !pause || (pause.reason === 'idle' && !this.areDevicesReleased());
  }

  private emitSamples(nowMs: number, sensors: Sensors, gap: boolean): void {
    const { state } = this;
    const dueSec = this.convertToSec(nowMs);
    while (state.t < dueSec && this.isSampling()) {
      const sample = this.createSample(state.t + 1, sensors, gap);
      if (sample.hr !== null && !state.hasBeltMoved) {
        this.endPause();
        state.lastActiveSec = sample.t;
      }
      state.t = sample.t;
      this.appendSample(sample);
      if (state.pause) continue;
      if (sample.speedMps) this.markBeltActive(sample.t);
      if (state.lastActiveSec !== null && state.t - state.lastActiveSec >= IDLE_TIMEOUT_SEC) {
        this.setIdlePause({ reason: 'idle', startSec: state.lastActiveSec });
      }
    }
    state.t = Math.max(state.t, dueSec);
  }

  private createSample(t: number, sensors: Sensors, gap: boolean): Sample {
    const timeMs = this.startMs + t * 1000;
    const { odometer, hasUnsampledTotals } = this.state;
    const { speedMps, inclinePct, hr } = sensors.getReadings(timeMs);
    const { values } = sensors.treadmill;
    const hasDistance = hasUnsampledTotals || (speedMps ?? values.getValue('distanceM', timeMs)) !== null;
    const hasKcal = hasUnsampledTotals || values.getValue('kcal', timeMs) !== null;
    return {
      t,
      speedMps: roundToScale(speedMps, 1000),
      inclinePct,
      distanceM: hasDistance ? roundToScale(odometer.distanceM, 100) : null,
      kcal: hasKcal ? resolveKcal(odometer.kcal, odometer.distanceM ?? 0) : null,
      hr,
      gap,
    };
  }

  private appendSample(sample: Sample): void {
    this.samples.push(sample);
    this.state.hasUnsampledTotals = false;
    if (this.state.pause?.reason !== 'idle') appendToTrack(this.track, [sample]);
  }

  private markBeltActive(t: number): void {
    this.state.hasBeltMoved = true;
    this.state.lastActiveSec = Math.max(this.state.lastActiveSec ?? 0, t);
  }

  /** Credits `runSec` of an outage, and returns the fraction of the counters' rise that counts. */
  private resolveOutage({ startMs, runStartMs, runSec, isSameRun }: Outage): number {
    const { pause, t } = this.state;
    const startSec = this.convertToSec(startMs);
    if (this.areDevicesReleased()) return 0;
    const earlierRanges = this.workout.idleRanges.filter(({ endSec }) => endSec <= startSec);
    const isLongPause = pause !== null && pause.reason !== 'manual' && t - pause.startSec >= IDLE_TIMEOUT_SEC;
    const isRunContinued = isSameRun && t - (startSec + runSec) < IDLE_TIMEOUT_SEC;
    if (isRunContinued) this.markBeltActive(Math.min(t, startSec + runSec));
    if (isLongPause || earlierRanges.length < this.workout.idleRanges.length) {
      // After `IDLE_TIMEOUT_SEC`, a rise that the elapsed time does not confirm may belong to another workout.
      if (!isRunContinued) return 0;
      this.workout.idleRanges = earlierRanges;
      this.setIdlePause(pause?.reason === 'idle' ? null : pause);
    }
    // A moving belt's current second is sampled when it ends.
    if (pause?.reason === 'belt')
      this.sampleUnobservedRun(runSec - Number(this.sensors.treadmill.counters.wasBeltMoving));
    // The belt is assumed to have run from the start of the outage, so the part before a pause counts.
    return pause?.reason === 'manual'
      ? Math.min(1, Math.max(0, pause.startSec - this.convertToSec(runStartMs) - 1) / (runSec || 1))
      : 1;
  }

  /** The belt ran during a drop within a belt pause: those seconds count, as the latest ones. */
  private sampleUnobservedRun(durationSec: number): void {
    const { pause, t: endSec } = this.state;
    if (!pause || durationSec <= 0) return;
    const noSensors = new Sensors();
    for (let t = Math.max(pause.startSec, endSec - durationSec) + 1; t <= endSec; t += 1)
      this.appendSample(this.createSample(t, noSensors, true));
    pause.startSec = endSec;
  }

  /** Starts or cancels an idle pause as of its start, which changes the samples that count. */
  private setIdlePause(pause: RecordingState['pause']): void {
    this.state.pause = pause;
    this.track = buildTrack(this.samples, this.getWorkout().idleRanges);
  }
}
