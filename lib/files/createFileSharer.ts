import type * as ExpoFileSystem from 'expo-file-system';
import type * as ExpoSharing from 'expo-sharing';

import { createTaskQueue } from '@/lib/async/createTaskQueue';

import { DiskFullError, type FileSharer } from './FileSharer';

/** The receiving app may read a file long after the share sheet has closed, as a queued upload does. */
const FILE_RETENTION_MS = 24 * 3_600_000;
const LOW_DISK_SPACE_BYTE_COUNT = 50_000_000;

export function createFileSharer(
  { Directory, File, Paths }: Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'Paths'>,
  sharing: Pick<typeof ExpoSharing, 'shareAsync'>,
): FileSharer {
  // Each share has a subdirectory named `epochMs-shareCount`, so that equal file names never overwrite each other.
  const rootDirectory = new Directory(Paths.cache, 'shares');
  // Android rejects a second share sheet while one is open.
  const enqueueShare = createTaskQueue();
  let shareCount = 0;

  function deleteExpiredFiles(): void {
    try {
      for (const entry of rootDirectory.exists ? rootDirectory.list() : []) {
        if (Math.abs(Date.now() - parseInt(entry.name, 10)) > FILE_RETENTION_MS) entry.delete();
      }
    } catch (error) {
      console.warn(`Failed to delete expired files in ${rootDirectory.uri}`, error);
    }
  }

  /** expo-file-system has no error code for this. Android names the cause, while iOS localises its message. */
  function isDiskFull(error: unknown): boolean {
    return /ENOSPC|No space left/.test(String(error)) || Paths.availableDiskSpace < LOW_DISK_SPACE_BYTE_COUNT;
  }

  deleteExpiredFiles();
  return {
    async shareFile({ name, mimeType }, writeContent) {
      const runWrite = (write: () => void): void => {
        try {
          write();
        } catch (error) {
          throw isDiskFull(error) ? new DiskFullError(name, { cause: error }) : error;
        }
      };
      deleteExpiredFiles();
      shareCount += 1;
      const directory = new Directory(rootDirectory, `${Date.now()}-${shareCount}`);
      const file = new File(directory, name);
      try {
        runWrite(() => file.create({ intermediates: true }));
        const handle = file.open();
        try {
          await writeContent((bytes) => runWrite(() => handle.writeBytes(bytes)));
        } finally {
          runWrite(() => handle.close());
        }
        await enqueueShare(() => sharing.shareAsync(file.uri, { mimeType }));
      } catch (error) {
        if (directory.exists) directory.delete();
        throw error;
      }
    },
  };
}
