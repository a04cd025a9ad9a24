import { Redirect, router, useFocusEffect, useNavigation } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { useLiveState } from '@/lib/hooks/useRuntime';

import { LiveWorkoutView } from './LiveWorkoutView';
import { PendingStartView } from './PendingStartView';
import { useIsStartRequested } from './startRequest';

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
  const workoutId = useLiveState(({ workout }) => workout?.id);
  const isStartRequested = useIsStartRequested();
  const [shownWorkoutId, setShownWorkoutId] = useState(workoutId);
  if (workoutId && workoutId !== shownWorkoutId) setShownWorkoutId(workoutId);
  const isEmpty = !shownWorkoutId && !isStartRequested;

  useFocusEffect(
    useCallback(() => {
      if (isEmpty) router.dismissTo('/');
    }, [isEmpty]),
  );

  if (workoutId) return <LiveWorkoutView workoutId={workoutId} />;
  if (shownWorkoutId) return <Redirect href={`/summary/${shownWorkoutId}`} />;
  return isStartRequested ? <PendingStartView /> : null;
}
