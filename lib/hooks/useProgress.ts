import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type BestEfforts, getBestEfforts, getNewBestEfforts, type NewBestEffort } from '@/lib/db/bestEfforts';
import type { Workout } from '@/lib/workout/types';

import { queryKeys } from './queryKeys';
import { useRuntime } from './useRuntime';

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
