import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';

import { BackButton } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/button';
import { ErrorMessage, LoadingMessage, StateMessage } from '@/components/ui/state-message';
import { useLaps, useRefreshWorkouts, useWorkout } from '@/lib/hooks/useWorkouts';
import type { Workout } from '@/lib/workout/types';

import { WorkoutBody } from './WorkoutBody';

interface WorkoutScreenProps {
  workoutId: string;
  title: string;
  renderTrailing?: (workout: Workout) => ReactNode;
  renderFooter?: (workout: Workout) => ReactNode;
}

/** The frame of Summary and Workout Detail, with their loading, error and missing states. */
export function WorkoutScreen({ workoutId, title, renderTrailing, renderFooter }: WorkoutScreenProps): ReactElement {
  const { data: workout, isError: hasWorkoutError } = useWorkout(workoutId);
  const { data: laps, isError: hasLapsError } = useLaps(workoutId);
  const refreshWorkouts = useRefreshWorkouts();

  function renderContent(): ReactElement {
    if (workout && laps) return <WorkoutBody key={workoutId} workout={workout} laps={laps} />;
    if (workout === null) {
      return (
        <StateMessage
          icon={SearchX}
          title="This workout isn’t here"
          description="It may have been deleted or discarded."
        >
          <Button label="Go to History" onPress={() => router.dismissTo('/history')} />
        </StateMessage>
      );
    }
    if (hasWorkoutError || hasLapsError) {
      return (
        <ErrorMessage
          title="Couldn’t open this workout"
          description="Nothing has been changed or deleted."
          onRetry={refreshWorkouts}
        />
      );
    }
    return <LoadingMessage label="Opening the workout…" />;
  }

  return (
    <Screen
      title={title}
      leading={<BackButton />}
      trailing={workout && renderTrailing?.(workout)}
      footer={workout && renderFooter?.(workout)}
    >
      {renderContent()}
    </Screen>
  );
}
