import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { ListRow, ListSection } from '@/components/ui/list';
import { formatStartTime } from '@/lib/format/dates';
import { useSettings } from '@/lib/hooks/useRuntime';

import { BackupDialogs, useBackupTask } from './BackupDialogs';
import { RestoreDialogs, useRestoreTask } from './RestoreDialogs';

export function BackupSection(): ReactElement {
  const lastBackup = useSettings((settings) => settings.lastBackup);
  const backupTask = useBackupTask();
  const restoreTask = useRestoreTask();
  return (
    <ListSection
      title="Backup"
      footer="A backup is one file with your workouts, screens and settings. Save it somewhere off this phone. Restoring adds what’s missing and replaces nothing."
    >
      <ListRow label="Last backup" value={lastBackup ? formatStartTime(lastBackup, 'withYear') : 'Never'} />
      <ListRow label="Back up" trailingIcon={Share} onPress={backupTask.startTask} />
      <ListRow label="Restore from a backup file" trailingIcon={FolderOpen} onPress={restoreTask.startTask} />
      <BackupDialogs task={backupTask} />
      <RestoreDialogs task={restoreTask} />
    </ListSection>
  );
}
