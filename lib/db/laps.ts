import type { Lap } from '@/lib/workout/types';

import type { Database } from './Database';
import { WORKOUT_KEY_SQL } from './workouts';

export async function replaceLaps(transaction: Database, workoutId: string, laps: readonly Lap[]): Promise<void> {
  await transaction.runAsync(`DELETE FROM laps WHERE workoutKey = ${WORKOUT_KEY_SQL}`, [workoutId]);
  await transaction.runAsync(
    `INSERT INTO laps
     SELECT ${WORKOUT_KEY_SQL}, value ->> 'index', value ->> 'startSec', value ->> 'endSec', value ->> 'durationSec',
       value ->> 'distanceM', value ->> 'avgHr', value ->> 'trigger'
     FROM json_each(?)`,
    [workoutId, JSON.stringify(laps)],
  );
}

export function getLaps(database: Database, workoutId: string): Promise<Lap[]> {
  return database.getAllAsync<Lap>(
    `SELECT lapIndex AS "index", startSec, endSec, durationSec, distanceM, avgHr,
       distanceM / durationSec AS avgSpeedMps, lapTrigger AS "trigger"
     FROM laps WHERE workoutKey = ${WORKOUT_KEY_SQL} ORDER BY lapIndex`,
    [workoutId],
  );
}
