import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import type { NewBestEffort } from '@/lib/db/bestEfforts';
import { formatDuration } from '@/lib/format/quantities';
import { useNewBestEfforts } from '@/lib/hooks/useProgress';
import type { Workout } from '@/lib/workout/types';

function describeImprovement(
  { durationSec, previousDurationSec, isCurrent }: NewBestEffort,
  form: 'value' | 'spoken',
): string {
  if (!isCurrent) return 'Your best at the time';
  if (previousDurationSec === undefined) return 'Your first at this distance';
  return `${formatDuration(previousDurationSec - durationSec)[form]} faster than before`;
}

export function NewBestEfforts({ workout }: { workout: Workout }): ReactElement | null {
  const { data: efforts = [], isError, refetch } = useNewBestEfforts(workout);
  if (isError) {
    return (
      <Card>
        <Text variant="muted">Couldn’t check this workout for best efforts.</Text>
        <Button variant="outline" label="Check again" onPress={() => refetch()} />
      </Card>
    );
  }
  if (efforts.length === 0) return null;
  const title = efforts.some(({ isCurrent }) => isCurrent) ? 'New best effort' : 'Earlier best effort';
  return (
    <Card className="border-primary">
      <View className="flex-row items-center gap-2">
        <Icon as={Trophy} color="accentText" />
        <Heading variant="strong" className="shrink">
          {efforts.length > 1 ? `${title}s` : title}
        </Heading>
      </View>
      {efforts.map((effort) => {
        const { value, spoken } = formatDuration(effort.durationSec);
        return (
          <View
            key={effort.label}
            accessible
            role="group"
            aria-label={`Best ${effort.label}, ${spoken}, ${describeImprovement(effort, 'spoken')}`}
          >
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text className="shrink">{effort.label}</Text>
              <Text isTabular className="text-lg font-bold">
                {value}
              </Text>
            </View>
            <Text variant="muted">{describeImprovement(effort, 'value')}</Text>
          </View>
        );
      })}
    </Card>
  );
}
