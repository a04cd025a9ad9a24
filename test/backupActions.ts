import { generateWorkout, type GeneratorOptions } from '@/dev/generateWorkout';
import { SimulatedPhone } from '@/dev/phone/SimulatedPhone';
import type { TaskOptions } from '@/lib/async/runWithProgress';
import { restoreBackup, type RestoreProgress, type RestoreResult } from '@/lib/backup/restoreBackup';
import { shareBackup } from '@/lib/backup/shareBackup';
import { getCompletedWorkoutIds } from '@/lib/db/completedWorkouts';
import { getLaps } from '@/lib/db/laps';
import { getSampleRows } from '@/lib/db/samples';
import { getWorkoutData, insertCompletedWorkout } from '@/lib/db/workoutData';
import { getWorkout } from '@/lib/db/workouts';
import { encodeFitFile } from '@/lib/fit/encodeFitFile';

const DEFAULT_OPTIONS = { signal: new AbortController().signal, onProgress: () => undefined };

/** Seed n starts n days after 1 January 2026. */
export async function insertWorkouts(
  phone: SimulatedPhone,
  seeds: number[],
  fields: Partial<GeneratorOptions> = {},
): Promise<void> {
  for (const seed of seeds) {
    const { workout, samples } = generateWorkout({
      seed,
      startedAt: Date.UTC(2026, 0, 1 + seed),
      durationSec: 60,
      ...fields,
    });
    await phone.runtime.database.runTransaction((transaction) => insertCompletedWorkout(transaction, workout, samples));
  }
}

export async function launchPhone(seeds: number[] = []): Promise<SimulatedPhone> {
  const phone = await SimulatedPhone.createPhone();
  await phone.launchApp();
  await insertWorkouts(phone, seeds);
  return phone;
}

export async function createBackup(
  phone: SimulatedPhone,
  options?: Partial<TaskOptions>,
): Promise<Uint8Array<ArrayBuffer>> {
  await shareBackup(phone.runtime, { ...DEFAULT_OPTIONS, ...options });
  return new Uint8Array(await phone.sharedFiles[phone.sharedFiles.length - 1].arrayBuffer());
}

export function restoreBytes(
  phone: SimulatedPhone,
  bytes: Uint8Array<ArrayBuffer>,
  options?: Partial<TaskOptions<RestoreProgress>>,
): Promise<RestoreResult | null> {
  phone.fileToPick = new Blob([bytes]);
  return restoreBackup(phone.runtime, { ...DEFAULT_OPTIONS, ...options });
}

/** The stored rows of each completed workout, and its FIT file. */
export async function readHistory({ database }: SimulatedPhone): Promise<object[]> {
  const workoutIds = await getCompletedWorkoutIds(database);
  return Promise.all(
    workoutIds.map(async (workoutId) => {
      const data = await getWorkoutData(database, workoutId);
      return {
        workout: await getWorkout(database, workoutId),
        laps: await getLaps(database, workoutId),
        samplesJson: JSON.stringify(await getSampleRows(database, workoutId)),
        fitHex: data && Buffer.from(encodeFitFile(data)).toString('hex'),
      };
    }),
  );
}
