import { QueryObserver } from '@tanstack/react-query';

import { queryKeys } from '@/lib/hooks/queryKeys';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';
import type { Sport } from '@/lib/workout/types';

interface TreadmillSport {
  treadmillId: string;
  sport: Sport;
}

const QUERY_KEY = [...queryKeys.workouts, 'treadmillSports'];
/** SQLite takes `sport` from the row that has the maximum. */
const LATEST_SPORTS_SQL = `SELECT treadmillId, sport, max(startedAt) FROM workouts
  WHERE treadmillId IS NOT NULL GROUP BY treadmillId`;

/** Start cannot wait for the database, so the query stays observed and is read again whenever the workouts change. */
export function subscribeToTreadmillSports({ database, queryClient }: RuntimeCore): void {
  new QueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    queryFn: () => database.getAllAsync<TreadmillSport>(LATEST_SPORTS_SQL, []),
  }).subscribe(() => undefined);
}

/** The sport of the newest workout on that treadmill, so that correcting an older one changes nothing. */
export function getTreadmillSport({ queryClient }: RuntimeCore, treadmillId: string | null): Sport {
  const rows = queryClient.getQueryData<TreadmillSport[]>(QUERY_KEY);
  return rows?.find((row) => row.treadmillId === treadmillId)?.sport ?? 'run';
}
