import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type BestEfforts, getBestEfforts, getNewBestEfforts, type NewBestEffort } from '@/lib/db/bestEfforts';
import { getDayWorkouts, getPeriodTotals, getRecordedDayRange, type PeriodTotals } from '@/lib/db/history';
import { computeDayStartMs, type DayRange, type Periods } from '@/lib/progress/calendar';
import { readLocalTime } from '@/lib/services/Clock';
import type { Workout } from '@/lib/workout/types';

import { queryKeys } from './queryKeys';
import { useClockValue } from './useClockValue';
import { useRuntime } from './useRuntime';

/** The start of the current local day, in wall-clock milliseconds. */
export function useTodayMs(): number {
  return useClockValue((clock) => computeDayStartMs(readLocalTime(clock)));
}

/** Keeps the previous periods while others load, so that paging does not move the layout. */
export function usePeriodTotals(periods: Periods): UseQueryResult<PeriodTotals[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.periodTotals(periods),
    queryFn: () => getPeriodTotals(database, periods),
    placeholderData: keepPreviousData,
  });
}

export function useDayWorkouts(dayMs: number): UseQueryResult<Workout[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.dayWorkouts(dayMs),
    queryFn: () => getDayWorkouts(database, dayMs),
    placeholderData: keepPreviousData,
  });
}

export function useRecordedDayRange(): UseQueryResult<DayRange | null> {
  const { database } = useRuntime();
  return useQuery({ queryKey: queryKeys.recordedDayRange, queryFn: () => getRecordedDayRange(database) });
}

export function useBestEfforts(): UseQueryResult<BestEfforts> {
  const { database } = useRuntime();
  return useQuery({ queryKey: queryKeys.bestEfforts, queryFn: () => getBestEfforts(database) });
}

export function useNewBestEfforts(workout: Workout): UseQueryResult<NewBestEffort[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.newBestEfforts(workout.id),
    queryFn: () => getNewBestEfforts(database, workout),
  });
}
