import { computeAverageHr } from './totals';
import { countLeadingPoints, findTimerSecAt, getDistanceAt } from './track';
import type { Lap, LapTrigger, TrackPoint } from './types';

export const DEFAULT_LAP_DISTANCE_M = 1000;
export const LAP_DISTANCE_LIMITS_M = { min: 100, max: 10_000 };

export interface LapRules {
  /** `Infinity` closes no automatic lap. */
  lapDistanceM: number;
  lapMarksSec: readonly number[];
}

export interface TrackPosition {
  timerSec: number;
  distanceM: number;
}

interface LapBoundary extends TrackPosition {
  trigger: LapTrigger;
}

export const TRACK_START: TrackPosition = { timerSec: 0, distanceM: 0 };

/** Intervals run from one lap mark to the next. */
export function createIntervalRules({ lapMarksSec }: LapRules): LapRules {
  return { lapDistanceM: Infinity, lapMarksSec };
}

/**
 * The ends of the automatic and manual laps after `origin`. A lap lasts at least a second,
 * so of several boundaries in one second only the first is kept, automatic ones first.
 */
export function findLapBoundaries(
  points: readonly TrackPoint[],
  { lapDistanceM, lapMarksSec }: LapRules,
  origin: TrackPosition,
): LapBoundary[] {
  const totalM = getDistanceAt(points, points.length);
  const boundaries: LapBoundary[] = [];
  for (
    let multiple = Math.floor(origin.distanceM / lapDistanceM) + 1;
    multiple * lapDistanceM <= totalM;
    multiple += 1
  ) {
    const distanceM = multiple * lapDistanceM;
    boundaries.push({ timerSec: Math.round(findTimerSecAt(points, distanceM)), distanceM, trigger: 'distance' });
  }
  for (let index = lapMarksSec.length - 1; index >= 0; index -= 1) {
    const timerSec = countLeadingPoints(points, ({ t }) => t <= lapMarksSec[index]);
    if (timerSec <= origin.timerSec) break;
    boundaries.push({ timerSec, distanceM: getDistanceAt(points, timerSec), trigger: 'manual' });
  }
  // Array.prototype.sort is not stable in every Hermes version, so the comparison is total.
  boundaries.sort(
    (left, right) =>
      left.timerSec - right.timerSec ||
      Number(left.trigger === 'manual') - Number(right.trigger === 'manual') ||
      left.distanceM - right.distanceM,
  );
  return boundaries.filter(
    ({ timerSec }, index) => timerSec > origin.timerSec && timerSec !== boundaries[index - 1]?.timerSec,
  );
}

/** Laps whose durations and distances sum to the track's, the last partial lap included. */
export function computeLaps(points: readonly TrackPoint[], rules: LapRules): Lap[] {
  if (points.length === 0) return [];
  const finish: LapBoundary = {
    timerSec: points.length,
    distanceM: getDistanceAt(points, points.length),
    trigger: 'finish',
  };
  const laps: Lap[] = [];
  let start = TRACK_START;
  for (const { timerSec: boundarySec, distanceM: boundaryM, trigger } of [
    ...findLapBoundaries(points, rules, start),
    finish,
  ]) {
    // The distance left after a boundary needs a second of its own.
    const timerSec = boundaryM < finish.distanceM ? Math.min(boundarySec, finish.timerSec - 1) : boundarySec;
    const durationSec = timerSec - start.timerSec;
    if (durationSec === 0) continue;
    const distanceM = boundaryM - start.distanceM;
    laps.push({
      index: laps.length,
      startSec: laps.at(-1)?.endSec ?? points[0].t - 1,
      endSec: points[timerSec - 1].t,
      durationSec,
      distanceM,
      avgHr: computeAverageHr(points, start.timerSec, timerSec),
      avgSpeedMps: distanceM / durationSec,
      trigger,
    });
    start = { timerSec, distanceM: boundaryM };
  }
  return laps;
}
