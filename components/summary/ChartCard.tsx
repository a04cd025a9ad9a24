import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { TimeChart } from '@/components/charts/TimeChart';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LoadingMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { buildWorkoutChart } from '@/lib/charts/buildWorkoutChart';
import { useUnits } from '@/lib/hooks/useRuntime';
import { useWorkoutData } from '@/lib/hooks/useWorkouts';
import type { Workout } from '@/lib/workout/types';

/** The mean height that a series adds to the chart. */
const SERIES_HEIGHT_DP = 150;

/** Predicted from the totals, so that the cards below barely move when the chart loads. */
function estimateChartHeightDp({ maxHr, distanceM, hasIncline }: Workout): number {
  return [maxHr !== null, distanceM > 0, hasIncline].filter(Boolean).length * SERIES_HEIGHT_DP;
}

function ChartContent({ workout }: { workout: Workout }): ReactElement | null {
  const units = useUnits();
  const { data, isError, refetch } = useWorkoutData(workout.id);
  const chart = useMemo(() => data && buildWorkoutChart(data, units), [data, units]);
  if (chart && !isError) return chart.series.length > 0 ? <TimeChart chart={chart} /> : null;
  return (
    <View className="items-center justify-center gap-3" style={{ minHeight: estimateChartHeightDp(workout) }}>
      {isError ? (
        <>
          <Text variant="muted">Couldn’t load the chart.</Text>
          <Button variant="outline" label="Reload chart" onPress={() => refetch()} />
        </>
      ) : (
        <LoadingMessage label="Drawing the chart…" />
      )}
    </View>
  );
}

export function ChartCard({ workout }: { workout: Workout }): ReactElement {
  return (
    <Card>
      <ChartContent workout={workout} />
      {workout.maxHr === null && (
        <Text variant="muted">
          No heart rate was recorded. Connect a heart-rate monitor before your next workout to see its chart and your
          time in zones.
        </Text>
      )}
    </Card>
  );
}
