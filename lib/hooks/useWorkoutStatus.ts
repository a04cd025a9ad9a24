import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { formatWorkoutStatus, type WorkoutStatus } from '@/lib/activity/workoutNotices';

import { useLiveState, useRuntime } from './useRuntime';

export function useWorkoutStatus(): WorkoutStatus | null {
  const connections = useStore(useRuntime().devices.connections);
  return useLiveState(useShallow(({ workout }) => workout && formatWorkoutStatus(workout, connections)));
}
