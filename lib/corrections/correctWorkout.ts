import { getSamples } from '@/lib/db/samples';
import { saveDerivedData } from '@/lib/db/workoutData';
import { getCompletedWorkout } from '@/lib/db/workouts';
import { queryKeys } from '@/lib/hooks/queryKeys';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';
import { createDefaultTitle } from '@/lib/workout/createWorkout';
import { deriveWorkoutData } from '@/lib/workout/deriveWorkoutData';
import type { Correction, Sport, Workout } from '@/lib/workout/types';

export interface CorrectionValues extends Omit<Correction, 'recordedSport'> {
  sport: Sport;
}

/** Replaces the correction, or removes it if `values` is null. The totals are left for `deriveWorkoutData`. */
export function applyCorrection(workout: Workout, values: CorrectionValues | null): Workout {
  const recordedSport = workout.correction?.recordedSport ?? workout.sport;
  const { countsIdleTime = false, keptRange = null, distanceM = null, sport = recordedSport } = values ?? {};
  const isOriginal = !countsIdleTime && keptRange === null && distanceM === null && sport === recordedSport;
  return {
    ...workout,
    sport,
    title: workout.title === createDefaultTitle(workout) ? createDefaultTitle({ ...workout, sport }) : workout.title,
    correction: isOriginal ? null : { countsIdleTime, keptRange, distanceM, recordedSport },
  };
}

/** Null `values` restore the original. The workout is read inside the transaction, so a newer title is kept. */
export async function correctWorkout(
  { database, queryClient }: RuntimeCore,
  workoutId: string,
  values: CorrectionValues | null,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const workout = await getCompletedWorkout(transaction, workoutId);
    if (!workout) throw new Error(`No completed workout has workoutId ${workoutId}`);
    const samples = await getSamples(transaction, workoutId);
    await saveDerivedData(transaction, deriveWorkoutData(applyCorrection(workout, values), samples));
  });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.workouts }),
    queryClient.invalidateQueries({ queryKey: queryKeys.exportRecords(workoutId) }),
  ]);
}
