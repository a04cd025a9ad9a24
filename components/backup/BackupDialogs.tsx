import type { ReactElement } from 'react';

import { ShareTaskDialogs } from '@/components/export/ShareTaskDialogs';
import { describeBackupFailure } from '@/lib/backup/messages';
import { shareBackup } from '@/lib/backup/shareBackup';
import { type CancellableTask, useCancellableTask } from '@/lib/hooks/useCancellableTask';
import { useRuntime } from '@/lib/hooks/useRuntime';

export function useBackupTask(): CancellableTask {
  const runtime = useRuntime();
  return useCancellableTask((options) => shareBackup(runtime, options));
}

export function BackupDialogs({ task }: { task: CancellableTask }): ReactElement {
  return (
    <ShareTaskDialogs
      task={task}
      progressTitle="Backing up"
      failureTitle="Couldn’t back up"
      failureDescription={describeBackupFailure(task.state.status === 'failed' ? task.state.error : null)}
    />
  );
}
