import FileArchive from 'lucide-react-native/icons/file-archive';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { openUpgrade } from '@/components/billing/ProGate';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ProgressDialog } from '@/components/ui/progress-dialog';
import { type ArchiveProgress, shareFitArchive } from '@/lib/export/files/shareFitArchive';
import { DiskFullError } from '@/lib/export/FileSharer';
import { formatCount } from '@/lib/format/quantities';
import { useIsUnlocked, useRuntime } from '@/lib/hooks/useRuntime';

type ExportState =
  | { status: 'idle' | 'sharing' }
  | { status: 'writing'; progress?: ArchiveProgress }
  | { status: 'failed'; error: unknown };

function describeProgress(progress?: ArchiveProgress): { description: string; fraction: number } {
  if (!progress) return { description: 'Getting ready…', fraction: 0 };
  const { completedCount, totalCount } = progress;
  return {
    description: `${completedCount} of ${formatCount(totalCount, 'workout')}`,
    fraction: completedCount / totalCount,
  };
}

function describeFailure(error: unknown): { title: string; description: string } {
  return error instanceof DiskFullError
    ? {
        title: 'Your phone’s storage is full',
        description: 'Nothing was exported, and your workouts are safe. Free up some space, then try again.',
      }
    : { title: 'Couldn’t export your workouts', description: 'Nothing was exported, and your workouts are safe.' };
}

export function ExportAllButton(): ReactElement {
  const runtime = useRuntime();
  const isUnlocked = useIsUnlocked('exportAll');
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportWorkouts(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress: ArchiveProgress): void =>
      setState(progress.completedCount < progress.totalCount ? { status: 'writing', progress } : { status: 'sharing' });
    setState({ status: 'writing' });
    try {
      await shareFitArchive(runtime, { signal, onProgress });
      setState({ status: 'idle' });
    } catch (error) {
      setState(signal.aborted ? { status: 'idle' } : { status: 'failed', error });
    }
    controllerRef.current = null;
  }

  return (
    <>
      <Button
        variant="outline"
        label="Export all as FIT"
        icon={isUnlocked ? FileArchive : Lock}
        accessibilityHint={isUnlocked ? undefined : 'Needs Stillmile Pro'}
        isBusy={state.status === 'sharing'}
        onPress={isUnlocked ? exportWorkouts : openUpgrade}
      />
      {state.status === 'writing' && (
        <ProgressDialog
          title="Exporting your workouts"
          {...describeProgress(state.progress)}
          onCancel={() => controllerRef.current?.abort()}
        />
      )}
      {state.status === 'failed' && (
        <ConfirmDialog
          {...describeFailure(state.error)}
          confirmLabel="Try again"
          cancelLabel="Close"
          onConfirm={exportWorkouts}
          onCancel={() => setState({ status: 'idle' })}
        />
      )}
    </>
  );
}
