import assert from 'node:assert/strict';

import { findTimerRanges } from '@/lib/workout/track';
import type { Sample, TimeRange, WorkoutData } from '@/lib/workout/types';

import { KCAL_PER_METER, MAX_SPEED_MPS, type TreadmillProfile } from './FaultyTreadmill';

const EXPIRY_MS = 5000;
const STALLED_COUNTER_THRESHOLD_M = 200;

export interface BeltState {
  timeMs: number;
  beltM: number;
  speedMps: number;
}

/** An intact record that reached the app. */
interface Delivery extends BeltState {
  resetCount: number;
  connectionCount: number;
}

interface TimerChange {
  timeMs: number;
  isRunning: boolean;
}

/** What one workout should hold, from the runner's taps and the belt alone. */
export class WorkoutModel {
  /** The samples that the database held at the latest kill. */
  private committedSamples: Sample[] = [];
  deliveries: Delivery[] = [];
  private timerChanges: TimerChange[];
  private exactUntilMs = Infinity;

  constructor(
    readonly id: string,
    readonly startMs: number,
    /** The model does not decide belt pauses: they may omit samples, and must change no total. */
    private readonly pausesWithBelt: boolean,
  ) {
    this.timerChanges = [{ timeMs: startMs, isRunning: true }];
  }

  setTimerRunning(timeMs: number, isRunning: boolean): void {
    if (this.timerChanges.at(-1)?.isRunning !== isRunning) this.timerChanges.push({ timeMs, isRunning });
  }

  /** The model does not decide idle pauses, so from here on it gives only upper bounds. */
  recordLongOutage(timeMs: number): void {
    this.exactUntilMs = Math.min(this.exactUntilMs, timeMs);
  }

  /** Forgets what happened after the last write before a kill. */
  revertToWrite(writeMs: number, isPaused: boolean): void {
    this.deliveries = this.deliveries.filter(({ timeMs }) => timeMs < writeMs);
    this.timerChanges = this.timerChanges.filter(({ timeMs }) => timeMs <= writeMs);
    this.setTimerRunning(writeMs, !isPaused);
  }

  /** Finish may raise the totals of the last sample, by what its partial second added. */
  assertCommittedSamples(samples: Sample[]): void {
    this.committedSamples.forEach((committed, index) => {
      const { distanceM, kcal } = index === samples.length - 1 ? samples[index] : committed;
      assert.equal(
        JSON.stringify(samples[index]),
        JSON.stringify({ ...committed, distanceM, kcal }),
        `committed sample t=${committed.t} changed`,
      );
    });
    this.committedSamples = samples;
  }

  /** Every second with the timer running has a sample, and no second with it stopped has one. */
  assertSampleTimes(samples: Sample[]): void {
    const storedSeconds = new Set(samples.map(({ t }) => t));
    const lastDeliveryMs = this.getExactDeliveries().at(-1)?.timeMs ?? 0;
    this.timerChanges.forEach(({ timeMs, isRunning }, index) => {
      if (isRunning && this.pausesWithBelt) return;
      const endSec = (Math.min(this.timerChanges[index + 1]?.timeMs ?? Infinity, lastDeliveryMs) - this.startMs) / 1000;
      for (let t = Math.floor((timeMs - this.startMs) / 1000) + 2; t <= endSec; t += 1) {
        assert.equal(storedSeconds.has(t), isRunning, `sample t=${t} contradicts isRunning=${isRunning}`);
      }
    });
  }

  assertTotals({ workout, points }: WorkoutData, profile: TreadmillProfile, beltStates: BeltState[]): void {
    const counterReadsMs = this.deliveries
      .filter(({ speedMps }) => speedMps > 0)
      .map(({ timeMs }) => timeMs)
      .concat(Infinity);
    let maxM = 0;
    let maxKcal = 0;
    // An idle pause reaches back to the last movement that the app saw, which a drop may put before the outage.
    const outageSec = (this.exactUntilMs - this.startMs) / 1000;
    const idleRanges = workout.idleRanges.map(({ startSec }) => ({ startSec, endSec: Math.max(startSec, outageSec) }));
    const ranges = this.pausesWithBelt ? this.listRunningRanges() : [...findTimerRanges(points), ...idleRanges];
    for (const { startSec, endSec } of ranges) {
      // No packet tells how the distance of an outage divides around a pause in it.
      const rangeEndMs = this.startMs + (endSec + 1) * 1000;
      const nextIndex = counterReadsMs.findIndex((timeMs) => timeMs >= rangeEndMs);
      const isOutage = counterReadsMs[nextIndex] - counterReadsMs[nextIndex - 1] > EXPIRY_MS;
      const endMs = isOutage ? counterReadsMs[nextIndex] : rangeEndMs;
      // The baseline of a range may come from a packet up to 5 s before it.
      const firstIndex = beltStates.findLastIndex(({ timeMs }) => timeMs <= this.startMs + startSec * 1000 - EXPIRY_MS);
      const states = beltStates.slice(Math.max(0, firstIndex)).filter(({ timeMs }) => timeMs <= endMs);
      // A console that reads 0 reports the movement since its last packet only when the belt restarts.
      const unreportedM = profile.whenStopped === 'readsZero' ? 2 * MAX_SPEED_MPS : 0;
      const beltM = states[states.length - 1].beltM - states[0].beltM + unreportedM;
      // Integration learns of a change of speed up to 5 s late.
      const changeCount = states.filter(({ speedMps }, index) => speedMps !== states[index - 1]?.speedMps).length;
      maxM += beltM + (profile.counters === 'working' ? profile.resolutionM : changeCount * MAX_SPEED_MPS * 5);
      maxKcal += beltM * KCAL_PER_METER + 1;
    }
    // A pause shorter than a second leaves no hole in the samples, and can still include a counter step.
    maxM += Math.ceil(this.timerChanges.length / 2 - 1) * profile.resolutionM;
    const { minM, minKcal } = this.computeRevealedTotals(profile);
    assert.ok(
      workout.distanceM >= minM && workout.distanceM <= maxM,
      `distanceM must be in [${minM}, ${maxM}], got ${workout.distanceM}`,
    );
    assert.ok(
      (workout.kcal ?? 0) >= minKcal && (workout.kcal ?? 0) <= maxKcal,
      `kcal must be in [${minKcal}, ${maxKcal}], got ${workout.kcal}`,
    );
  }

  private listRunningRanges(): TimeRange[] {
    const changesSec = this.timerChanges.map(({ timeMs }) => (timeMs - this.startMs) / 1000);
    return changesSec
      .map((startSec, index) => ({ startSec, endSec: changesSec[index + 1] ?? Infinity }))
      .filter((_, index) => this.timerChanges[index].isRunning);
  }

  private getExactDeliveries(): Delivery[] {
    return this.deliveries.filter(({ timeMs }) => timeMs < this.exactUntilMs);
  }

  /** Sums the belt's movement between deliveries that nothing separates, less one counter step a series. */
  private computeRevealedTotals({ counters, resolutionM, hasElapsedTime, whenStopped }: TreadmillProfile): {
    minM: number;
    minKcal: number;
  } {
    const seriesM = [0];
    let previous: (Delivery & { timer?: TimerChange }) | undefined;
    let hasUnseenReset = false;
    for (const delivery of this.getExactDeliveries()) {
      if (delivery.speedMps === 0 && whenStopped === 'readsZero' && counters === 'working') continue;
      const timer = this.timerChanges.findLast(({ timeMs }) => timeMs < delivery.timeMs);
      const isReset = previous !== undefined && previous.resetCount !== delivery.resetCount;
      const isContinuous =
        previous?.connectionCount === delivery.connectionCount && delivery.timeMs - previous.timeMs <= EXPIRY_MS;
      // Unless packets show the counter restart from 0, it may look like a dip or a pause until the next reset.
      const isRestart = isReset || (whenStopped === 'resets' && previous?.speedMps === 0);
      if (isRestart) hasUnseenReset = delivery.speedMps > 0 && !(isContinuous && (hasElapsedTime || !isReset));
      const isLinked =
        counters === 'working' ? !isReset && !hasUnseenReset : isContinuous && previous?.speedMps === delivery.speedMps;
      if (previous && isLinked && timer?.isRunning && timer === previous.timer)
        seriesM[seriesM.length - 1] += delivery.beltM - previous.beltM;
      else seriesM.push(0);
      previous = { ...delivery, timer };
    }
    const sumSeries = (scale: number, step: number): number =>
      seriesM.reduce((sum, beltM) => sum + Math.max(0, beltM * scale - step), 0);
    // Until the elapsed time ticks, a belt that has just started cannot be told from a stale speed.
    const stepM = counters === 'working' ? resolutionM : MAX_SPEED_MPS;
    return {
      minM: sumSeries(1, 2 * stepM) - (counters === 'stalledAtZero' ? STALLED_COUNTER_THRESHOLD_M : 0),
      minKcal: counters === 'working' ? sumSeries(KCAL_PER_METER, 2) : 0,
    };
  }
}
