import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ListSection } from '@/components/ui/list';
import { Progress } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/lib/format/quantities';

import { type PanelProps, PanelRow } from './controls';

export function HistoryPanel({ simulator }: PanelProps): ReactElement {
  const [fraction, setFraction] = useState(0);
  const {
    mutate,
    isPending,
    data: addedCount,
    error,
  } = useMutation({ mutationFn: () => simulator.fillHistory(setFraction) });
  return (
    <ListSection title="Sample workouts">
      <PanelRow>
        <Button variant="outline" label="Add a year of workouts" isBusy={isPending} onPress={() => mutate()} />
        {isPending && <Progress label="Workouts added" fraction={fraction} />}
        {addedCount !== undefined && (
          <Text role="status" variant="muted">
            Added {formatCount(addedCount, 'workout')} to History.
          </Text>
        )}
        {error && (
          <Text role="alert" variant="error">
            {error.message}
          </Text>
        )}
      </PanelRow>
    </ListSection>
  );
}
