import type { PeriodTotals } from '@/lib/db/history';
import { formatClimb, formatCount, formatDistance, formatDuration, type Quantity } from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';

export function formatPeriodStats(totals: PeriodTotals, units: Units): { label: string; quantity: Quantity }[] {
  return [
    { label: 'Distance', quantity: formatDistance(totals.distanceM, units) },
    { label: 'Time', quantity: formatDuration(totals.durationSec) },
    { label: 'Climb', quantity: formatClimb(totals.elevationGainM, units) },
  ];
}

/** For screen readers, such as `2 workouts, 8.10 kilometres`. */
export function describePeriod({ workoutCount, distanceM, durationSec }: PeriodTotals, units: Units): string {
  if (workoutCount === 0) return 'no workouts';
  const { spoken } = distanceM > 0 ? formatDistance(distanceM, units) : formatDuration(durationSec);
  return `${formatCount(workoutCount, 'workout')}, ${spoken}`;
}
