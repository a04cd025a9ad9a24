import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TimeChart } from '@/components/charts/TimeChart';
import { Button } from '@/components/ui/button';
import { LoadingMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { formatHeartRate, joinQuantity } from '@/lib/format/quantities';
import { useWorkoutChart } from '@/lib/hooks/useWorkouts';
import type { Workout } from '@/lib/workout/types';

import { SectionCard } from './SectionCard';

function ChartContent({ workoutId }: { workoutId: string }): ReactElement {
  const { data: chart, isError, refetch } = useWorkoutChart(workoutId);
  if (chart) return <TimeChart chart={chart} />;
  if (!isError) return <LoadingMessage label="Drawing the chart…" />;
  return (
    <View className="grow items-center justify-center gap-3">
      <Text variant="muted">Couldn’t load the chart.</Text>
      <Button variant="outline" label="Reload chart" onPress={() => refetch()} />
    </View>
  );
}

export function ChartCard({ workout }: { workout: Workout }): ReactElement {
  if (workout.maxHr === null) {
    return (
      <SectionCard title="Heart rate">
        <Text variant="muted">
          No heart rate was recorded. Connect a heart-rate monitor before your next workout to see a chart and your time
          in zones.
        </Text>
      </SectionCard>
    );
  }
  return (
    <SectionCard title="Heart rate" caption={`Max ${joinQuantity(formatHeartRate(workout.maxHr))}`}>
      {/* As high as the chart, so that nothing shifts when it loads. */}
      <View className="min-h-44">
        <ChartContent workoutId={workout.id} />
      </View>
    </SectionCard>
  );
}
