import { formatCount } from '@/lib/format/quantities';
import { MAX_CUSTOM_LAYOUT_COUNT } from '@/lib/layouts/screenLayout';

import { BackupError, type BackupErrorCode } from './BackupError';
import { BACKUP_LIMITS } from './container';
import type { RestoreResult } from './restoreBackup';

const SIZE_LIMIT_TEXT = `A backup can be up to ${BACKUP_LIMITS.fileByteCount / 1e6} MB, or ${BACKUP_LIMITS.totalJsonByteCount / 1e9} GB unpacked.`;
const CHOOSE_BACKUP_TEXT = 'Choose the file that Back up made. Its name ends in “.stillmile”.';
const COPY_AGAIN_TEXT = 'Copy it to this phone again, or make a new backup.';

const REFUSALS: Record<BackupErrorCode, [title: string, advice: string]> = {
  unreadable: ['Couldn’t open this file', 'Check that it has finished downloading and that your phone has free space.'],
  empty: ['This file is empty', COPY_AGAIN_TEXT],
  zip: ['This is a ZIP file, not a backup', `Exported FIT files can’t be restored. ${CHOOSE_BACKUP_TEXT}`],
  foreign: ['This isn’t a Stillmile backup', CHOOSE_BACKUP_TEXT],
  newer: ['This backup is from a newer Stillmile', 'Update the app, then restore it again.'],
  tooLarge: ['This file is too large', SIZE_LIMIT_TEXT],
  damaged: ['This backup is damaged', `Part of it is missing or altered. ${COPY_AGAIN_TEXT}`],
};

export function describeBackupFailure(error: unknown): string {
  const outcome = 'No backup was made, and your workouts are safe.';
  return error instanceof BackupError ? `Your history is too large. ${SIZE_LIMIT_TEXT} ${outcome}` : outcome;
}

export function describeRestoreFailure(error: unknown): { title: string; description: string } {
  if (error instanceof BackupError) {
    const [title, advice] = REFUSALS[error.code];
    return { title, description: `${advice} Nothing on this phone was changed.` };
  }
  return {
    title: 'Couldn’t finish restoring',
    description:
      'Your phone’s storage may be full. Anything restored so far is kept. Free up some space, then choose the same file to add the rest.',
  };
}

export function describeRestoreResult({ workouts, layouts, settings }: RestoreResult): {
  title: string;
  description: string;
} {
  const { addedCount, existingCount, remainingCount } = workouts;
  const lines = [
    addedCount + existingCount + remainingCount === 0 && 'This backup has no workouts.',
    addedCount > 0 && `Added ${formatCount(addedCount, 'workout')}.`,
    existingCount > 0 && `Skipped ${formatCount(existingCount, 'workout')} already on this phone.`,
    layouts.addedCount > 0 && `Added ${formatCount(layouts.addedCount, 'custom screen')}.`,
    layouts.skippedCount > 0 &&
      `Skipped ${formatCount(layouts.skippedCount, 'custom screen')}: there’s room for ${MAX_CUSTOM_LAYOUT_COUNT}, plus one for the TV.`,
    settings.addedCount > 0 && `Restored ${formatCount(settings.addedCount, 'setting')}.`,
    settings.skippedCount > 0 && `Kept ${formatCount(settings.skippedCount, 'setting')} that you chose on this phone.`,
    remainingCount > 0 && `Restore the same file again for the remaining ${formatCount(remainingCount, 'workout')}.`,
  ];
  const hasChanges = addedCount + layouts.addedCount + settings.addedCount > 0;
  const completedTitle = hasChanges ? 'Backup restored' : 'Nothing to add';
  return {
    title: remainingCount > 0 ? 'Restore stopped' : completedTitle,
    description: lines.filter(Boolean).join('\n'),
  };
}
