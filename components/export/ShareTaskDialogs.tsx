import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ProgressDialog } from '@/components/ui/progress-dialog';
import type { TaskProgress } from '@/lib/async/runWithProgress';
import { DiskFullError } from '@/lib/files/FileSharer';
import { formatCount } from '@/lib/format/quantities';
import type { CancellableTask } from '@/lib/hooks/useCancellableTask';

export function describeProgress(progress?: TaskProgress): { description: string; fraction: number } {
  if (!progress?.totalCount) return { description: 'Getting ready…', fraction: 0 };
  const { completedCount, totalCount } = progress;
  return {
    description: `${completedCount} of ${formatCount(totalCount, 'workout')}`,
    fraction: completedCount / totalCount,
  };
}

interface ShareTaskDialogsProps {
  task: CancellableTask;
  progressTitle: string;
  failureTitle: string;
  failureDescription: string;
}

/** The progress and the failure of a task that writes every workout to a file and then opens the share sheet. */
export function ShareTaskDialogs({
  task: { state, startTask, cancelTask, resetTask },
  progressTitle,
  failureTitle,
  failureDescription,
}: ShareTaskDialogsProps): ReactElement | null {
  if (state.status === 'running') {
    const { progress } = state;
    const isShareSheetOpen = progress && progress.completedCount === progress.totalCount;
    if (isShareSheetOpen) return null;
    return <ProgressDialog title={progressTitle} {...describeProgress(progress)} onCancel={cancelTask} />;
  }
  if (state.status !== 'failed') return null;
  const isDiskFull = state.error instanceof DiskFullError;
  return (
    <ConfirmDialog
      title={isDiskFull ? 'Your phone’s storage is full' : failureTitle}
      description={isDiskFull ? `${failureDescription} Free up some space, then try again.` : failureDescription}
      confirmLabel="Try again"
      cancelLabel="Close"
      onConfirm={startTask}
      onCancel={resetTask}
    />
  );
}
