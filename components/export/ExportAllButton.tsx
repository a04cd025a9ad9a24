import FileArchive from 'lucide-react-native/icons/file-archive';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { openUpgrade } from '@/components/billing/ProGate';
import { Button } from '@/components/ui/button';
import { shareFitArchive } from '@/lib/export/shareFitArchive';
import { useCancellableTask } from '@/lib/hooks/useCancellableTask';
import { useIsUnlocked, useRuntime } from '@/lib/hooks/useRuntime';

import { ShareTaskDialogs } from './ShareTaskDialogs';

export function ExportAllButton(): ReactElement {
  const runtime = useRuntime();
  const isUnlocked = useIsUnlocked('exportAll');
  const task = useCancellableTask((options) => shareFitArchive(runtime, options));
  return (
    <>
      <Button
        variant="outline"
        label="Export all as FIT"
        icon={isUnlocked ? FileArchive : Lock}
        accessibilityHint={isUnlocked ? undefined : 'Needs Stillmile Pro'}
        isBusy={task.state.status === 'running'}
        onPress={isUnlocked ? task.startTask : openUpgrade}
      />
      <ShareTaskDialogs
        task={task}
        progressTitle="Exporting your workouts"
        failureTitle="Couldn’t export your workouts"
        failureDescription="Nothing was exported, and your workouts are safe."
      />
    </>
  );
}
