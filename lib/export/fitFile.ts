import { createBaseName } from '@/lib/files/fileNames';
import type { FileSharer } from '@/lib/files/FileSharer';
import { encodeFitFile } from '@/lib/fit/encodeFitFile';
import type { WorkoutData } from '@/lib/workout/types';

/** Android lists the apps that accept the MIME type, and few declare application/vnd.ant.fit. */
const FIT_MIME_TYPE = 'application/octet-stream';

export interface FitFile {
  name: string;
  bytes: Uint8Array;
}

export function createFitFile(data: WorkoutData): FitFile {
  return { name: `${createBaseName(data.workout)}.fit`, bytes: encodeFitFile(data) };
}

export async function shareFitFile(files: FileSharer, data: WorkoutData): Promise<void> {
  const { name, bytes } = createFitFile(data);
  await files.shareFile({ name, mimeType: FIT_MIME_TYPE }, (writeBytes) => writeBytes(bytes));
}
