import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSaveSettings } from '@/components/settings/useSaveSettings';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { isBackupReminderDue, REMINDER_WORKOUT_COUNT } from '@/lib/backup/backupStatus';
import { queryKeys } from '@/lib/hooks/queryKeys';
import { useRuntime, useSettings } from '@/lib/hooks/useRuntime';

import { BackupDialogs, useBackupTask } from './BackupDialogs';

/** Renders nothing until enough workouts have been recorded since the last backup or dismissal. */
export function BackupReminder(): ReactElement | null {
  const { database, services } = useRuntime();
  const resetAt = useSettings((settings) => settings.backupReminderResetAt);
  const saveSettings = useSaveSettings();
  const task = useBackupTask();
  const { data: isDue } = useQuery({
    queryKey: queryKeys.backupReminder(resetAt),
    queryFn: () => isBackupReminderDue(database, resetAt),
  });
  if (!isDue) return null;
  return (
    <Card className="gap-0 pb-1">
      <Text variant="strong">Keep a copy of your history</Text>
      <Text variant="muted">You’ve recorded {REMINDER_WORKOUT_COUNT} or more workouts without a backup.</Text>
      <View className="flex-row flex-wrap gap-x-6">
        <Button variant="link" label="Back up now" isBusy={task.state.status === 'running'} onPress={task.startTask} />
        <Button
          variant="link"
          label="Not now"
          onPress={() => saveSettings({ backupReminderResetAt: services.clock.getEpochMs() })}
        />
      </View>
      <BackupDialogs task={task} />
    </Card>
  );
}
