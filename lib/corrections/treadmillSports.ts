import { QueryObserver } from '@tanstack/react-query';

import { getLatestTreadmillSports, type TreadmillSport } from '@/lib/db/workouts';
import { queryKeys } from '@/lib/hooks/queryKeys';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';
import type { Sport } from '@/lib/workout/types';

/** Start cannot wait for the database, so the query stays observed and is read again whenever the workouts change. */
export function subscribeToTreadmillSports({ database, queryClient }: RuntimeCore): void {
  new QueryObserver(queryClient, {
    queryKey: queryKeys.treadmillSports,
    queryFn: () => getLatestTreadmillSports(database),
  }).subscribe(() => undefined);
}

/** The sport of the newest workout on that treadmill, so that correcting an older one changes nothing. */
export function getTreadmillSport({ queryClient }: RuntimeCore, treadmillId: string | null): Sport {
  const rows = queryClient.getQueryData<TreadmillSport[]>(queryKeys.treadmillSports);
  return rows?.find((row) => row.treadmillId === treadmillId)?.sport ?? 'run';
}
