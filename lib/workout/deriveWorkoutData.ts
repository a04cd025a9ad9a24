import { computeLaps } from './laps';
import { scaleTrack } from './scaleTrack';
import { computeTotals } from './totals';
import { buildTrack } from './track';
import { trimTrack } from './trimTrack';
import type { Sample, TrackPoint, Workout, WorkoutData } from './types';

/** The counted points that the trim keeps. It moves no `t`, so the first point may come long after `t` = 0. */
export function buildKeptPoints({ correction, idleRanges }: Workout, samples: readonly Sample[]): TrackPoint[] {
  const { points } = buildTrack(samples, correction?.countsIdleTime ? [] : idleRanges);
  return correction?.keptRange ? trimTrack(points, correction.keptRange) : points;
}

/** Applies the corrected distance, and derives the totals, the end time and the laps of a completed workout. */
export function deriveFromKeptPoints(workout: Workout, keptPoints: TrackPoint[]): WorkoutData {
  const { correction, lapDistanceM } = workout;
  const lapMarksSec = workout.lapMarksSec.filter((markSec) => markSec <= (correction?.keptRange?.endSec ?? Infinity));
  const points = correction?.distanceM ? scaleTrack(keptPoints, correction.distanceM) : keptPoints;
  const endedAt = workout.startedAt + (points.at(-1)?.t ?? 0) * 1000;
  return {
    workout: { ...workout, ...computeTotals(points, workout.zones), state: 'completed', endedAt },
    laps: computeLaps(points, { lapDistanceM, lapMarksSec }),
    points,
  };
}

export function deriveWorkoutData(workout: Workout, samples: readonly Sample[]): WorkoutData {
  return deriveFromKeptPoints(workout, buildKeptPoints(workout, samples));
}
