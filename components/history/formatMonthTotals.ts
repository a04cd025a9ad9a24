import type { MonthTotals } from '@/lib/db/history';
import { formatCount, formatDistance, joinQuantity } from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';

export function formatMonthTotals({ workoutCount, distanceM }: MonthTotals, units: Units): string {
  return `${formatCount(workoutCount, 'workout')} · ${joinQuantity(formatDistance(distanceM, units, 1))}`;
}
