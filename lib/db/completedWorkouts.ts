import type { Database } from './Database';

/** Oldest first. */
export async function getCompletedWorkoutIds(database: Database): Promise<string[]> {
  const rows = await database.getAllAsync<{ id: string }>(
    "SELECT id FROM workouts WHERE state = 'completed' ORDER BY startedAt, workoutKey",
    [],
  );
  return rows.map(({ id }) => id);
}

/** Whether at least `minCount` completed workouts have `afterMs < startedAt <= untilMs`. Reads no more rows than that. */
export async function hasCompletedWorkouts(
  database: Database,
  minCount: number,
  { afterMs = 0, untilMs = Number.MAX_SAFE_INTEGER }: { afterMs?: number; untilMs?: number },
): Promise<boolean> {
  const rows = await database.getAllAsync(
    "SELECT 1 FROM workouts WHERE state = 'completed' AND startedAt > ? AND startedAt <= ? LIMIT 1 OFFSET ?",
    [afterMs, untilMs, minCount - 1],
  );
  return rows.length > 0;
}
