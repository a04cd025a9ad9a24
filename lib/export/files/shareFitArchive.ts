import { deflateSync, Zip, ZipPassThrough } from 'fflate';

import type { Database } from '@/lib/db/Database';
import { getWorkoutData } from '@/lib/db/workoutData';
import { encodeFitFile } from '@/lib/fit/encodeFitFile';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';

import type { WriteBytes } from '../FileSharer';
import { createBaseName, createNameDeduplicator } from './fileNames';

const DEFLATE_METHOD = 8;

export interface ArchiveProgress {
  completedCount: number;
  totalCount: number;
}

interface ArchiveOptions {
  signal: AbortSignal;
  onProgress(progress: ArchiveProgress): void;
}

/** `Zip` retains each entry until the end. Unlike `ZipDeflate`, this one holds no compressor buffers. */
class DeflatedEntry extends ZipPassThrough {
  compression = DEFLATE_METHOD;

  protected process(bytes: Uint8Array): void {
    this.ondata(null, deflateSync(bytes, { level: 1 }), true);
  }
}

async function writeFitArchive(
  database: Database,
  writeBytes: WriteBytes,
  { signal, onProgress }: ArchiveOptions,
): Promise<void> {
  const rows = await database.getAllAsync<{ id: string }>(
    "SELECT id FROM workouts WHERE state = 'completed' ORDER BY startedAt",
    [],
  );
  const deduplicateName = createNameDeduplicator();
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeBytes(chunk);
  });
  for (const [index, { id }] of rows.entries()) {
    const data = await getWorkoutData(database, id);
    if (data) {
      const entry = new DeflatedEntry(`${deduplicateName(createBaseName(data.workout))}.fit`);
      zip.add(entry);
      entry.push(encodeFitFile(data), true);
    }
    // A macrotask between workouts lets touches, renders and Bluetooth packets through.
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) throw new Error(`FIT archive aborted at workout ${index + 1} of ${rows.length}`);
    onProgress({ completedCount: index + 1, totalCount: rows.length });
  }
  zip.end();
}

/** Shares every completed workout in one ZIP, holding one workout in memory at a time. Rejects once `signal` aborts. */
export function shareFitArchive({ database, services }: RuntimeCore, options: ArchiveOptions): Promise<void> {
  const { clock, files } = services;
  const now = { startedAt: clock.getEpochMs(), utcOffsetSec: clock.getUtcOffsetSec() };
  const name = `${createBaseName({ ...now, title: 'Stillmile workouts' })}.zip`;
  return files.shareFile({ name, mimeType: 'application/zip' }, (writeBytes) =>
    writeFitArchive(database, writeBytes, options),
  );
}
