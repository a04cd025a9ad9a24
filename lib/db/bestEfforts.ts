import { computeBestEfforts, EFFORT_DISTANCES, removeEstimatedSpeeds } from '@/lib/workout/bestEfforts';
import type { LocalStart } from '@/lib/workout/localTime';
import type { Workout, WorkoutData } from '@/lib/workout/types';

import type { Database } from './Database';
import { getSamples } from './samples';
import { WORKOUT_KEY_SQL } from './workouts';

interface StoredEffort extends LocalStart {
  durationSec: number;
  workoutId: string;
}

export interface BestEfforts {
  /** False while workouts from schema version 1 await the backfill. */
  isComplete: boolean;
  entries: { label: string; distanceM: number; effort: StoredEffort | undefined }[];
}

export interface NewBestEffort {
  label: string;
  durationSec: number;
  previousDurationSec: number | undefined;
  /** False once a later workout is faster. */
  isCurrent: boolean;
}

/** The workout's samples must be stored already. */
export async function replaceBestEfforts(transaction: Database, { workout, points }: WorkoutData): Promise<void> {
  const measuredPoints = workout.correction?.distanceM
    ? removeEstimatedSpeeds(points, await getSamples(transaction, workout.id))
    : points;
  await transaction.runAsync(`DELETE FROM bestEfforts WHERE workoutKey = ${WORKOUT_KEY_SQL}`, [workout.id]);
  await transaction.runAsync(
    `INSERT INTO bestEfforts
     SELECT ${WORKOUT_KEY_SQL}, round(value ->> 'distanceM'), value ->> 'durationSec', ? FROM json_each(?)`,
    [workout.id, workout.startedAt, JSON.stringify(computeBestEfforts(measuredPoints))],
  );
}

export async function getBackfillWorkoutId(database: Database): Promise<string | undefined> {
  const [row] = await database.getAllAsync<{ workoutId: string }>('SELECT * FROM bestEffortBackfill LIMIT 1', []);
  return row?.workoutId;
}

export async function deleteBackfillEntry(transaction: Database, workoutId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM bestEffortBackfill WHERE workoutId = ?', [workoutId]);
}

/** The earliest workout wins a tie. */
async function getFastestEffort(
  database: Database,
  distanceM: number,
  maxStartedAt = Number.MAX_SAFE_INTEGER,
): Promise<StoredEffort | undefined> {
  const [effort] = await database.getAllAsync<StoredEffort>(
    `SELECT effort.durationSec, effort.startedAt, utcOffsetSec, id AS workoutId
     FROM bestEfforts AS effort CROSS JOIN workouts USING (workoutKey)
     WHERE effort.distanceM = round(?) AND effort.startedAt <= ? ORDER BY effort.durationSec, effort.startedAt LIMIT 1`,
    [distanceM, maxStartedAt],
  );
  return effort;
}

export async function getBestEfforts(database: Database): Promise<BestEfforts> {
  const isComplete = (await getBackfillWorkoutId(database)) === undefined;
  const entries = await Promise.all(
    EFFORT_DISTANCES.map(async ({ distanceM, label }) => ({
      label,
      distanceM,
      effort: await getFastestEffort(database, distanceM),
    })),
  );
  return { isComplete, entries };
}

/** The efforts in which `workout` was faster than every earlier workout. Empty until the backfill is complete. */
export async function getNewBestEfforts(database: Database, { id, startedAt }: Workout): Promise<NewBestEffort[]> {
  if (await getBackfillWorkoutId(database)) return [];
  const newEfforts: NewBestEffort[] = [];
  for (const { distanceM, label } of EFFORT_DISTANCES) {
    const effort = await getFastestEffort(database, distanceM, startedAt);
    if (effort?.workoutId !== id) continue;
    newEfforts.push({
      label,
      durationSec: effort.durationSec,
      previousDurationSec: (await getFastestEffort(database, distanceM, startedAt - 1))?.durationSec,
      isCurrent: (await getFastestEffort(database, distanceM))?.workoutId === id,
    });
  }
  return newEfforts;
}
