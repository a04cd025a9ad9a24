import { waitForDuration } from '@/lib/async/clockTimers';
import { deleteBackfillEntry, getBackfillWorkoutId, replaceBestEfforts } from '@/lib/db/bestEfforts';
import { getWorkoutData } from '@/lib/db/workoutData';
import { queryKeys } from '@/lib/hooks/queryKeys';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';

const STEP_INTERVAL_MS = 200;

/**
 * Computes the best efforts of workouts stored at schema version 1: one transaction a workout, and none during a
 * recording. After a kill or a rejection, the next launch continues with the remaining entries.
 */
export async function backfillBestEfforts({ database, live, queryClient, services }: RuntimeCore): Promise<void> {
  for (;;) {
    const workoutId = await getBackfillWorkoutId(database);
    if (workoutId === undefined) return queryClient.invalidateQueries({ queryKey: queryKeys.bestEfforts });
    do await waitForDuration(services.clock, STEP_INTERVAL_MS);
    while (live.getState().workout);
    await database.runTransaction(async (transaction) => {
      const data = await getWorkoutData(transaction, workoutId);
      if (data) await replaceBestEfforts(transaction, data);
      await deleteBackfillEntry(transaction, workoutId);
    });
  }
}
