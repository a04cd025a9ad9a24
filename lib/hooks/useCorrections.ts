import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type CorrectionValues, correctWorkout } from '@/lib/corrections/correctWorkout';
import { getSamples } from '@/lib/db/samples';
import type { Sample } from '@/lib/workout/types';

import { queryKeys } from './queryKeys';
import { useRuntime } from './useRuntime';

/** Samples are large, so they leave the cache when the form closes. */
export function useRecordedSamples(workoutId: string): UseQueryResult<Sample[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: queryKeys.recordedSamples(workoutId),
    queryFn: () => getSamples(database, workoutId),
    gcTime: 0,
  });
}

export function useCorrectWorkout(workoutId: string): UseMutationResult<void, Error, CorrectionValues | null> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (values) => correctWorkout(runtime, workoutId, values) });
}
