import { computeLaps } from './laps';
import { scaleTrack } from './scaleTrack';
import { computeTotals } from './totals';
import { buildTrack } from './track';
import { trimTrack } from './trimTrack';
import type { Sample, Workout, WorkoutData } from './types';

/**
 * Derives the totals, the end time and the laps of a completed workout from its samples, ranges, lap marks and
 * correction. A trim moves neither `startedAt` nor any `t`, so the first point may come long after `t` = 0.
 */
export function deriveWorkoutData(workout: Workout, samples: readonly Sample[]): WorkoutData {
  const { correction, lapDistanceM } = workout;
  let { lapMarksSec } = workout;
  let { points } = buildTrack(samples, correction?.countsIdleTime ? [] : workout.idleRanges);
  const keptRange = correction?.keptRange;
  if (keptRange) {
    points = trimTrack(points, keptRange);
    lapMarksSec = lapMarksSec.filter((markSec) => markSec <= keptRange.endSec);
  }
  if (correction?.distanceM) points = scaleTrack(points, correction.distanceM);
  const endedAt = workout.startedAt + (points.at(-1)?.t ?? 0) * 1000;
  return {
    workout: { ...workout, ...computeTotals(points, workout.zones), state: 'completed', endedAt },
    laps: computeLaps(points, { lapDistanceM, lapMarksSec }),
    points,
  };
}
