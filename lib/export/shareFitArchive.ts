import { deflateSync, Zip, ZipPassThrough } from 'fflate';

import { runWithProgress, type TaskOptions } from '@/lib/async/runWithProgress';
import { getCompletedWorkoutIds } from '@/lib/db/completedWorkouts';
import type { Database } from '@/lib/db/Database';
import { getWorkoutData } from '@/lib/db/workoutData';
import { createBaseName, createDatedName, createNameDeduplicator } from '@/lib/files/fileNames';
import type { WriteBytes } from '@/lib/files/FileSharer';
import { encodeFitFile } from '@/lib/fit/encodeFitFile';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';

const DEFLATE_METHOD = 8;

/** `Zip` retains each entry until the end. Unlike `ZipDeflate`, this one holds no compressor buffers. */
class DeflatedEntry extends ZipPassThrough {
  compression = DEFLATE_METHOD;

  protected process(bytes: Uint8Array): void {
    // Compression would triple the export's time. Java's ZipInputStream rejects a streamed entry that is not DEFLATE.
    this.ondata(null, deflateSync(bytes, { level: 0 }), true);
  }
}

async function writeFitArchive(database: Database, writeBytes: WriteBytes, options: TaskOptions): Promise<void> {
  const deduplicateName = createNameDeduplicator();
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeBytes(chunk);
  });
  await runWithProgress(await getCompletedWorkoutIds(database), options, async (workoutId) => {
    const data = await getWorkoutData(database, workoutId);
    if (!data) return;
    const entry = new DeflatedEntry(`${deduplicateName(createBaseName(data.workout))}.fit`);
    zip.add(entry);
    entry.push(encodeFitFile(data), true);
  });
  zip.end();
}

/** Shares every completed workout in one ZIP, holding one workout in memory at a time. Rejects once `signal` aborts. */
export function shareFitArchive({ database, services }: RuntimeCore, options: TaskOptions): Promise<void> {
  const name = `${createDatedName(services.clock, 'Stillmile workouts')}.zip`;
  return services.files.shareFile({ name, mimeType: 'application/zip' }, (writeBytes) =>
    writeFitArchive(database, writeBytes, options),
  );
}
