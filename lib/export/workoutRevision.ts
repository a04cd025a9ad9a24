import type { Workout } from '@/lib/workout/types';

export const ORIGINAL_REVISION = 'original';
/** Two revisions were uploaded with one idempotency key, and the service may have kept either. */
export const UNKNOWN_REVISION = 'unknown';

/** Identifies the content of an export. Stored, so the format must not change. */
export function getWorkoutRevision({ correction, sport }: Workout): string {
  if (!correction) return ORIGINAL_REVISION;
  const { keptRange, distanceM, countsIdleTime } = correction;
  return [sport, keptRange?.startSec, keptRange?.endSec, distanceM, ...(countsIdleTime ? ['idle'] : [])].join();
}
