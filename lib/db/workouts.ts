import type { Sport, Workout } from '@/lib/workout/types';

import type { Database, SqlValue } from './Database';

export type WorkoutRow = Record<keyof Workout, SqlValue>;

export interface TreadmillSport {
  treadmillId: string;
  sport: Sport;
}

/** Each field of a workout has a column of the same name, which holds its value or its JSON. */
const COLUMN_ENCODINGS: Record<keyof Workout, 'value' | 'json'> = {
  id: 'value',
  title: 'value',
  startedAt: 'value',
  endedAt: 'value',
  utcOffsetSec: 'value',
  weekKey: 'value',
  state: 'value',
  sport: 'value',
  createdByTier: 'value',
  lapDistanceM: 'value',
  zones: 'json',
  treadmillId: 'value',
  hrId: 'value',
  lapMarksSec: 'json',
  idleRanges: 'json',
  correction: 'json',
  durationSec: 'value',
  distanceM: 'value',
  elevationGainM: 'value',
  hasIncline: 'json',
  kcal: 'value',
  avgHr: 'value',
  maxHr: 'value',
  avgSpeedMps: 'value',
  zoneDurationsSec: 'json',
};

const COLUMNS = Object.keys(COLUMN_ENCODINGS) as (keyof Workout)[];

/** Resolves a workout id parameter to the integer key by which samples and laps are stored. */
export const WORKOUT_KEY_SQL = '(SELECT workoutKey FROM workouts WHERE workouts.id = ?)';

export function decodeWorkoutRow(row: WorkoutRow): Workout {
  const entries = COLUMNS.map((column) => [
    column,
    COLUMN_ENCODINGS[column] === 'json' ? JSON.parse(row[column] as string) : row[column],
  ]);
  return Object.fromEntries(entries);
}

const UPSERT_SQL = `INSERT INTO workouts (${COLUMNS.join()}) VALUES (${COLUMNS.map(() => '?').join()})
  ON CONFLICT (id) DO UPDATE SET ${COLUMNS.slice(1)
    .map((column) => `${column} = excluded.${column}`)
    .join()}`;

export async function saveWorkout(database: Database, workout: Workout): Promise<void> {
  const values = COLUMNS.map((column) =>
    COLUMN_ENCODINGS[column] === 'json' ? JSON.stringify(workout[column]) : (workout[column] as SqlValue),
  );
  await database.runAsync(UPSERT_SQL, values);
}

export async function renameWorkout(database: Database, workoutId: string, title: string): Promise<void> {
  await database.runAsync('UPDATE workouts SET title = ? WHERE id = ?', [title, workoutId]);
}

export async function getWorkout(database: Database, workoutId: string): Promise<Workout | null> {
  const [row] = await database.getAllAsync<WorkoutRow>('SELECT * FROM workouts WHERE id = ?', [workoutId]);
  return row ? decodeWorkoutRow(row) : null;
}

export async function getCompletedWorkout(database: Database, workoutId: string): Promise<Workout | null> {
  const workout = await getWorkout(database, workoutId);
  return workout?.state === 'completed' ? workout : null;
}

export function getLatestTreadmillSports(database: Database): Promise<TreadmillSport[]> {
  // SQLite takes `sport` from the row that has the maximum.
  return database.getAllAsync(
    'SELECT treadmillId, sport, max(startedAt) FROM workouts WHERE treadmillId IS NOT NULL GROUP BY treadmillId',
    [],
  );
}

/** Foreign keys delete every row that belongs to the workout. An unfinished workout is not deleted. */
export async function deleteWorkout(database: Database, workoutId: string): Promise<void> {
  await database.runAsync("DELETE FROM workouts WHERE id = ? AND state = 'completed'", [workoutId]);
}
