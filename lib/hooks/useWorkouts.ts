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

import { buildWorkoutChart, type WorkoutChart } from '@/lib/charts/buildWorkoutChart';
import {
  FIRST_PAGE_CURSOR,
  getHistoryPage,
  getMonthTotals,
  type HistoryPage,
  type MonthTotals,
} from '@/lib/db/history';
import { getLaps } from '@/lib/db/laps';
import { getWorkoutData } from '@/lib/db/workoutData';
import { deleteWorkout, getWorkout, renameWorkout } from '@/lib/db/workouts';
import { groupByMonth, type MonthGroup } from '@/lib/format/dates';
import type { Lap, Workout } from '@/lib/workout/types';

import { queryKeys } from './queryKeys';
import { useRuntime } from './useRuntime';

const HISTORY_PAGE_SIZE = 20;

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
    queryFn: async () => {
      const workout = await getWorkout(database, workoutId);
      return workout?.state === 'completed' ? workout : null;
    },
  });
}

export function useLaps(workoutId: string): UseQueryResult<Lap[]> {
  const { database } = useRuntime();
  return useQuery({ queryKey: [...queryKeys.workout(workoutId), 'laps'], queryFn: () => getLaps(database, workoutId) });
}

/** The only query that reads samples. It caches the downsampled series, never the samples. */
export function useWorkoutChart(workoutId: string): UseQueryResult<WorkoutChart | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.workoutData(workoutId),
    queryFn: async () => {
      const data = await getWorkoutData(database, workoutId);
      return data && buildWorkoutChart(data);
    },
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
