import assert from 'node:assert/strict';

import type { Database } from '@/lib/db/Database';
import { getLaps } from '@/lib/db/laps';
import { getWorkout } from '@/lib/db/workouts';
import { encodeFitFile } from '@/lib/fit/encodeFitFile';
import type { WorkoutData } from '@/lib/workout/types';

import { decodeFitFile } from '../decodeFitFile';

function assertClose(actual: number, expected: number, name: string): void {
  assert.ok(Math.abs(actual - expected) < 0.011, `${name} must be ${expected}, got ${actual}`);
}

export async function assertIntegrity(database: Database): Promise<void> {
  const countRows = async (sql: string): Promise<number> => (await database.getAllAsync(sql, [])).length;
  const unfinishedCount = await countRows("SELECT 1 FROM workouts WHERE state <> 'completed'");
  assert.ok(unfinishedCount <= 1, `${unfinishedCount} workouts are unfinished`);
  assert.equal(await countRows('SELECT 1 FROM checkpoints'), unfinishedCount, 'checkpoint count');
  assert.equal(await countRows('PRAGMA foreign_key_check'), 0, 'orphan row count');
}

/** The stored totals, the stored laps and the FIT file all agree with the samples. */
export async function assertDerivedData(database: Database, data: WorkoutData): Promise<void> {
  const { id, distanceM, durationSec } = data.workout;
  assert.equal(JSON.stringify(await getWorkout(database, id)), JSON.stringify(data.workout), 'stored totals');
  const laps = await getLaps(database, id);
  assertClose(
    laps.reduce((sum, lap) => sum + lap.distanceM, 0),
    distanceM,
    'sum of lap distanceM',
  );
  assertClose(
    laps.reduce((sum, lap) => sum + lap.durationSec, 0),
    durationSec,
    'sum of lap durationSec',
  );
  const [session] = (await decodeFitFile(encodeFitFile(data))).sessions ?? [];
  assertClose(session.total_distance ?? 0, distanceM, 'FIT total_distance');
  assertClose(session.total_timer_time ?? 0, durationSec, 'FIT total_timer_time');
}
