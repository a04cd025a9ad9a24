import type { RecordingState } from '@/lib/workout/Recording';
import type { TreadmillCounters } from '@/lib/workout/TreadmillSensor';
import type { Sample, Workout } from '@/lib/workout/types';

import type { Database } from './Database';
import { getSamples } from './samples';
import { decodeWorkoutRow, type WorkoutRow } from './workouts';

/** What recovery needs besides the workout and its samples. */
interface Checkpoint {
  /** The monotonic and the wall clock at the write, and the monotonic time of `t` = 0. */
  monotonicMs: number;
  epochMs: number;
  startMs: number;
  recording: RecordingState;
  counters: TreadmillCounters;
}

export interface UnfinishedWorkout {
  workout: Workout;
  samples: Sample[];
  checkpoint: Checkpoint;
}

export async function saveCheckpoint(transaction: Database, workoutId: string, checkpoint: Checkpoint): Promise<void> {
  await transaction.runAsync('INSERT OR REPLACE INTO checkpoints VALUES (?, ?)', [
    workoutId,
    JSON.stringify(checkpoint),
  ]);
}

export async function deleteCheckpoint(transaction: Database, workoutId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM checkpoints WHERE workoutId = ?', [workoutId]);
}

export async function getUnfinishedWorkout(database: Database): Promise<UnfinishedWorkout | null> {
  const [row] = await database.getAllAsync<WorkoutRow & { checkpoint: string }>(
    'SELECT * FROM checkpoints CROSS JOIN workouts ON id = workoutId',
    [],
  );
  if (!row) return null;
  const workout = decodeWorkoutRow(row);
  return { workout, samples: await getSamples(database, workout.id), checkpoint: JSON.parse(row.checkpoint) };
}
