import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  FIRST_PAGE_CURSOR,
  getHistoryPage,
  getMonthTotals,
  type HistoryPage,
  type MonthTotals,
} from '@/lib/db/history';
import { getLaps } from '@/lib/db/laps';
import { getWorkoutData } from '@/lib/db/workoutData';
import { deleteWorkout, getCompletedWorkout, renameWorkout } from '@/lib/db/workouts';
import { groupByMonth, type MonthGroup } from '@/lib/progress/calendar';
import type { Lap, Workout, WorkoutData } from '@/lib/workout/types';

import { queryKeys } from './queryKeys';
import { useRuntime } from './useRuntime';

const HISTORY_PAGE_SIZE = 20;
/** Long enough for Workout Detail to reuse the points that Summary loaded. */
const WORKOUT_DATA_GC_TIME_MS = 5000;

function selectMonths({ pages }: InfiniteData<HistoryPage>): MonthGroup<Workout>[] {
  return groupByMonth(pages.flatMap(({ workouts }) => workouts));
}

export function useHistory(): UseInfiniteQueryResult<MonthGroup<Workout>[]> {
  const { database } = useRuntime();
  return useInfiniteQuery({
    queryKey: queryKeys.history,
    queryFn: ({ pageParam }) => getHistoryPage(database, pageParam, HISTORY_PAGE_SIZE),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: selectMonths,
  });
}

export function useMonthTotals(monthKey: string): UseQueryResult<MonthTotals> {
  const { database } = useRuntime();
  return useQuery({ queryKey: queryKeys.monthTotals(monthKey), queryFn: () => getMonthTotals(database, monthKey) });
}

/** The newest completed workout, or null when there is none. */
export function useLastWorkout(): UseQueryResult<Workout | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.lastWorkout,
    queryFn: async () => (await getHistoryPage(database, FIRST_PAGE_CURSOR, 1)).workouts.at(0) ?? null,
  });
}

/** Null unless the workout exists and is completed. */
export function useWorkout(workoutId: string): UseQueryResult<Workout | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.workout(workoutId),
    queryFn: () => getCompletedWorkout(database, workoutId),
  });
}

export function useLaps(workoutId: string): UseQueryResult<Lap[]> {
  const { database } = useRuntime();
  return useQuery({ queryKey: queryKeys.laps(workoutId), queryFn: () => getLaps(database, workoutId) });
}

/** Reads every sample, so the result leaves the cache soon after its screen closes. */
export function useWorkoutData(workoutId: string): UseQueryResult<WorkoutData | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.workoutData(workoutId),
    queryFn: () => getWorkoutData(database, workoutId),
    gcTime: WORKOUT_DATA_GC_TIME_MS,
    structuralSharing: false,
  });
}

export function useRefreshWorkouts(): () => void {
  const { queryClient } = useRuntime();
  return useCallback(() => void queryClient.invalidateQueries({ queryKey: queryKeys.workouts }), [queryClient]);
}

/** Refetches nothing, so that it can run on each keystroke. The caller refreshes the lists when editing ends. */
export function useRenameWorkout(workoutId: string): UseMutationResult<void, Error, string> {
  const { database, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (title) => renameWorkout(database, workoutId, title),
    onSuccess: (_, title) =>
      queryClient.setQueryData<Workout | null>(
        queryKeys.workout(workoutId),
        (workout) => workout && { ...workout, title },
      ),
  });
}

export function useDeleteWorkout(workoutId: string): UseMutationResult<void, Error, void> {
  const { database } = useRuntime();
  return useMutation({ mutationFn: () => deleteWorkout(database, workoutId), onSuccess: useRefreshWorkouts() });
}
