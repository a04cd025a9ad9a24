import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { describeProgress } from '@/components/export/ShareTaskDialogs';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Dialog } from '@/components/ui/dialog';
import { DialogActions } from '@/components/ui/modal-layer';
import { ProgressDialog } from '@/components/ui/progress-dialog';
import { Text } from '@/components/ui/text';
import { describeRestoreFailure, describeRestoreResult } from '@/lib/backup/messages';
import { restoreBackup, type RestoreProgress, type RestoreResult } from '@/lib/backup/restoreBackup';
import { type CancellableTask, useCancellableTask } from '@/lib/hooks/useCancellableTask';
import { useIsUnlocked, useRuntime } from '@/lib/hooks/useRuntime';

type RestoreTask = CancellableTask<RestoreResult | null, RestoreProgress>;

export function useRestoreTask(): RestoreTask {
  const runtime = useRuntime();
  return useCancellableTask((options) => restoreBackup(runtime, options));
}

function ResultDialog({ result, onClose }: { result: RestoreResult; onClose: () => void }): ReactElement {
  const areLayoutsUnlocked = useIsUnlocked('customLayouts');
  function openHistory(): void {
    onClose();
    router.navigate('/history');
  }
  return (
    <Dialog {...describeRestoreResult(result)} onClose={onClose}>
      {result.layouts.addedCount > 0 && !areLayoutsUnlocked && (
        <Text variant="muted">Custom screens show with Pro. Already subscribed? Tap Restore purchases.</Text>
      )}
      <DialogActions>
        <Button className="grow" variant="outline" label="Done" onPress={onClose} />
        {result.workouts.addedCount > 0 && <Button className="grow" label="View History" onPress={openHistory} />}
      </DialogActions>
    </Dialog>
  );
}

/** Shows nothing while the system's file picker is open. */
export function RestoreDialogs({ task }: { task: RestoreTask }): ReactElement | null {
  const { state } = task;
  if (state.status === 'running' && state.progress) {
    const { phase } = state.progress;
    return (
      <ProgressDialog
        title={phase === 'merge' ? 'Restoring your workouts' : 'Checking the backup'}
        {...describeProgress(phase === 'checksum' ? undefined : state.progress)}
        onCancel={task.cancelTask}
      />
    );
  }
  if (state.status === 'failed') {
    return (
      <ConfirmDialog
        {...describeRestoreFailure(state.error)}
        confirmLabel="Choose a file"
        cancelLabel="Close"
        onConfirm={task.startTask}
        onCancel={task.resetTask}
      />
    );
  }
  return state.status === 'succeeded' && state.result ? (
    <ResultDialog result={state.result} onClose={task.resetTask} />
  ) : null;
}
