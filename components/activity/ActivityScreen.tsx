import { Redirect, router, useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { useLiveState } from '@/lib/hooks/useRuntime';

import { LiveWorkoutView } from './LiveWorkoutView';
import { PendingStartView } from './PendingStartView';

/** The lock screen's link pushes a second Activity when another screen, such as Devices, covers the first. */
function useDismissDuplicate(): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const { routes, index } = navigation.getState()!;
      const firstIndex = routes.findIndex(({ name }) => name === routes[index].name);
      if (firstIndex < index) router.dismiss(index - firstIndex);
    }, [navigation]),
  );
}

export function ActivityScreen(): ReactElement | null {
  useDismissDuplicate();
  const { start } = useLocalSearchParams<{ start?: string }>();
  const workoutId = useLiveState(({ workout }) => workout?.id);
  const isRecoverable = useLiveState(({ recoverableWorkout }) => recoverableWorkout !== null);
  const [isStartRequested] = useState(start === '1' && !isRecoverable);
  const [shownWorkoutId, setShownWorkoutId] = useState(workoutId);
  if (workoutId && workoutId !== shownWorkoutId) setShownWorkoutId(workoutId);
  const isEmpty = !shownWorkoutId && !isStartRequested;

  useFocusEffect(
    useCallback(() => {
      if (isEmpty) router.dismissTo('/');
      // The request is used once, so that a reload cannot start a workout.
      else if (start) router.setParams({ start: undefined });
    }, [isEmpty, start]),
  );

  if (workoutId) return <LiveWorkoutView workoutId={workoutId} />;
  if (shownWorkoutId) return <Redirect href={`/summary/${shownWorkoutId}`} />;
  return isStartRequested ? <PendingStartView /> : null;
}
