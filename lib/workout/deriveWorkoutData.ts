import { computeLaps } from './laps';
import { computeTotals } from './totals';
import { buildTrack } from './track';
import type { Sample, Workout, WorkoutData } from './types';

/** Derives the totals, the end time and the laps of a completed workout from its samples, ranges and lap marks. */
export function deriveWorkoutData(workout: Workout, samples: readonly Sample[]): WorkoutData {
  const { points } = buildTrack(samples, workout.idleRanges);
  const endedAt = workout.startedAt + (points.at(-1)?.t ?? 0) * 1000;
  return {
    workout: { ...workout, ...computeTotals(points, workout.zones), state: 'completed', endedAt },
    laps: computeLaps(points, workout),
    points,
  };
}
