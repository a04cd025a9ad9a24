import { runWithProgress, type TaskOptions, type TaskProgress } from '@/lib/async/runWithProgress';
import { decodeSampleRow } from '@/lib/db/samples';
import { insertCompletedWorkout } from '@/lib/db/workoutData';
import { getWorkout } from '@/lib/db/workouts';
import type { PickedFile } from '@/lib/files/FilePicker';
import { queryKeys } from '@/lib/hooks/queryKeys';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';
import type { PersistedStore } from '@/stores/createPersistedStore';

import { BackupError } from './BackupError';
import { recordRestoredBackup } from './backupStatus';
import { type Frame, readFrame, verifyContainer } from './container';
import { type Merge, type MergeCounts, mergeLayouts, mergeSettings } from './mergePreferences';
import { decodeWorkoutRecord, type Manifest, manifestSchema } from './records';

/** The `checksum` phase counts chunks of the file, and the others count workouts. Only `merge` writes. */
export interface RestoreProgress extends TaskProgress {
  phase: 'checksum' | 'validation' | 'merge';
}

export interface RestoreResult {
  /** `remainingCount` is above 0 only after a cancellation. */
  workouts: { addedCount: number; existingCount: number; remainingCount: number };
  layouts: MergeCounts;
  settings: MergeCounts;
}

type RestoreOptions = TaskOptions<RestoreProgress>;

interface VerifiedBackup {
  file: PickedFile;
  manifest: Manifest;
  workoutFrames: Frame[];
}

function createPhaseOptions({ signal, onProgress }: RestoreOptions, phase: RestoreProgress['phase']): TaskOptions {
  return { signal, onProgress: (progress) => onProgress({ ...progress, phase }) };
}

async function verifyBackup(file: PickedFile, options: RestoreOptions): Promise<VerifiedBackup> {
  const [manifestFrame, ...workoutFrames] = await verifyContainer(file, createPhaseOptions(options, 'checksum'));
  const manifest = await readFrame(file, manifestFrame, manifestSchema.parse);
  await runWithProgress(workoutFrames, createPhaseOptions(options, 'validation'), (frame) =>
    readFrame(file, frame, decodeWorkoutRecord),
  );
  return { file, manifest, workoutFrames };
}

async function saveMerge<State>(
  store: PersistedStore<State>,
  { update, ...counts }: Merge<State>,
): Promise<MergeCounts> {
  if (counts.addedCount > 0) await store.saveState(update);
  return counts;
}

/** Each workout has its own transaction, so that a kill leaves whole workouts and a recording can write between them. */
async function mergeBackup(
  runtime: RuntimeCore,
  { file, manifest, workoutFrames }: VerifiedBackup,
  options: RestoreOptions,
): Promise<RestoreResult> {
  const { database, layouts, queryClient, settings } = runtime;
  const workouts = { addedCount: 0, existingCount: 0, remainingCount: workoutFrames.length };
  const result = {
    workouts,
    layouts: await saveMerge(layouts, mergeLayouts(layouts.getState(), manifest.layouts)),
    settings: await saveMerge(
      settings,
      mergeSettings(settings.getState(), settings.getInitialState(), manifest.settings),
    ),
  };
  try {
    await runWithProgress(workoutFrames, createPhaseOptions(options, 'merge'), async (frame) => {
      const { workout, sampleRows } = await readFrame(file, frame, decodeWorkoutRecord);
      const isAdded = await database.runTransaction(async (transaction) => {
        if (await getWorkout(transaction, workout.id)) return false;
        await insertCompletedWorkout(transaction, workout, sampleRows.map(decodeSampleRow));
        return true;
      });
      workouts[isAdded ? 'addedCount' : 'existingCount'] += 1;
      workouts.remainingCount -= 1;
    });
  } catch (error) {
    if (!options.signal.aborted) throw error;
  } finally {
    void queryClient.invalidateQueries({ queryKey: queryKeys.workouts });
  }
  if (workouts.remainingCount === 0) await recordRestoredBackup(runtime, manifest.creation, workoutFrames.length);
  return result;
}

/**
 * Resolves null if no file is chosen, and rejects with `BackupError` if the file is refused.
 * An abort rejects until the file is verified; after that it resolves with what has been merged.
 */
export async function restoreBackup(runtime: RuntimeCore, options: RestoreOptions): Promise<RestoreResult | null> {
  const file = await runtime.services.filePicker.pickFile().catch((cause) => {
    throw new BackupError('unreadable', 'pickFile failed', { cause });
  });
  if (!file) return null;
  try {
    return await mergeBackup(runtime, await verifyBackup(file, options), options);
  } finally {
    file.closeFile();
  }
}
