import { computeWeekKey, getWallClockDate, type LocalStart } from './localTime';
import { computeTotals } from './totals';
import type { Sport, Workout } from './types';

export const MAX_TITLE_LENGTH = 80;

export type WorkoutParameters = Pick<
  Workout,
  'id' | 'startedAt' | 'utcOffsetSec' | 'sport' | 'createdByTier' | 'lapDistanceM' | 'zones' | 'treadmillId' | 'hrId'
>;

export function createDefaultTitle(workout: LocalStart & { sport: Sport }): string {
  const hour = getWallClockDate(workout).getUTCHours();
  if (hour < 4 || hour >= 22) return `Night ${workout.sport}`;
  if (hour < 12) return `Morning ${workout.sport}`;
  return `${hour < 17 ? 'Afternoon' : 'Evening'} ${workout.sport}`;
}

/** Collapses whitespace. Blank `text` gives the default title. */
export function normalizeTitle(text: string, workout: Workout): string {
  return text.trim().replace(/\s+/g, ' ') || createDefaultTitle(workout);
}

export function createWorkout(parameters: WorkoutParameters): Workout {
  return {
    ...parameters,
    ...computeTotals([], parameters.zones),
    title: createDefaultTitle(parameters),
    endedAt: null,
    weekKey: computeWeekKey(parameters),
    state: 'recording',
    lapMarksSec: [],
    idleRanges: [],
    correction: null,
  };
}
