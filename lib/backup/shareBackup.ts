import { runWithProgress, type TaskOptions } from '@/lib/async/runWithProgress';
import { getCompletedWorkoutIds } from '@/lib/db/completedWorkouts';
import { getSampleRows } from '@/lib/db/samples';
import { getWorkout } from '@/lib/db/workouts';
import { createDatedName } from '@/lib/files/fileNames';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';
import { readLocalTime } from '@/lib/services/Clock';

import { recordBackup } from './backupStatus';
import { writeContainer } from './container';
import { encodeWorkoutRecord, manifestSchema } from './records';

/** Holds one workout in memory at a time. Rejects, and shares nothing, once `options.signal` aborts. */
export async function shareBackup(runtime: RuntimeCore, options: TaskOptions): Promise<void> {
  const { database, settings, layouts } = runtime;
  const { clock, files } = runtime.services;
  const creation = readLocalTime(clock);
  const name = `${createDatedName(clock, 'Stillmile backup')}.stillmile`;
  await files.shareFile({ name, mimeType: 'application/octet-stream' }, (writeBytes) =>
    writeContainer(writeBytes, async (writeFrame) => {
      writeFrame(manifestSchema.parse({ creation, settings: settings.getState(), layouts: layouts.getState() }));
      await runWithProgress(await getCompletedWorkoutIds(database), options, async (workoutId) => {
        // Samples come first, so that a workout deleted between the two reads is left out.
        const sampleRows = await getSampleRows(database, workoutId);
        const workout = await getWorkout(database, workoutId);
        if (workout) writeFrame(encodeWorkoutRecord(workout, sampleRows));
      });
    }),
  );
  await recordBackup(runtime, creation);
}
