import { deriveWorkoutData } from '@/lib/workout/deriveWorkoutData';
import type { Sample, Workout, WorkoutData } from '@/lib/workout/types';

import { replaceBestEfforts } from './bestEfforts';
import type { Database } from './Database';
import { replaceLaps } from './laps';
import { getSamples, insertSamples } from './samples';
import { getCompletedWorkout, saveWorkout } from './workouts';

/** Reads every sample. Returns null unless the workout exists and is completed. */
export async function getWorkoutData(database: Database, workoutId: string): Promise<WorkoutData | null> {
  // Samples come first, so that a deletion between the two reads gives null, not a workout without samples.
  const samples = await getSamples(database, workoutId);
  const workout = await getCompletedWorkout(database, workoutId);
  return workout && deriveWorkoutData(workout, samples);
}

/** Stores what lists and summaries read instead of samples. */
export async function saveDerivedData(transaction: Database, data: WorkoutData): Promise<void> {
  const { workout, laps } = data;
  await saveWorkout(transaction, workout);
  await replaceLaps(transaction, workout.id, laps);
  await replaceBestEfforts(transaction, data);
}

export async function insertCompletedWorkout(
  transaction: Database,
  workout: Workout,
  samples: readonly Sample[],
): Promise<Workout> {
  const data = deriveWorkoutData(workout, samples);
  // Samples reference the workout's row, and derived data may read the samples.
  await saveWorkout(transaction, data.workout);
  await insertSamples(transaction, workout.id, samples);
  await saveDerivedData(transaction, data);
  return data.workout;
}
