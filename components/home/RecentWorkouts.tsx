import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WorkoutCard } from '@/components/history/WorkoutCard';
import { ThisWeekCard } from '@/components/progress/ThisWeekCard';
import { ErrorMessage, LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { Heading } from '@/components/ui/text';
import { useLiveState } from '@/lib/hooks/useRuntime';
import { useLastWorkout } from '@/lib/hooks/useWorkouts';
import { hasUnfinishedWorkout } from '@/stores/liveStore';

import { FirstWorkoutGuide } from './FirstWorkoutGuide';

export function RecentWorkouts(): ReactElement {
  const { data: workout, isPending, isError, refetch } = useLastWorkout();
  const isWorkoutUnfinished = useLiveState(hasUnfinishedWorkout);
  if (isPending) return <LoadingMessage label="Loading your last workout…" />;
  if (isError)
    return (
      <ErrorMessage
        title="Couldn’t load your last workout"
        description="Nothing has been changed or deleted."
        onRetry={refetch}
      />
    );
  if (!workout && isWorkoutUnfinished)
    return (
      <StateMessage
        icon={ChartColumn}
        title="Your week starts here"
        description="Finish this workout to see your weekly totals."
      />
    );
  if (!workout) return <FirstWorkoutGuide />;
  return (
    <>
      <ThisWeekCard />
      <View className="gap-3">
        <Heading>Last workout</Heading>
        <WorkoutCard workout={workout} />
      </View>
    </>
  );
}
