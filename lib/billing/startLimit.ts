import { type Clock, readLocalTime } from '@/lib/services/Clock';
import { computeWeekKey } from '@/lib/workout/localTime';
import type { StartLog } from '@/stores/startLogStore';

import { canUseFeature, type Tier } from './tier';

export const FREE_STARTS_PER_WEEK = 2;

export function getCurrentWeekKey(clock: Clock): string {
  return computeWeekKey(readLocalTime(clock));
}

export function countRemainingStarts({ counts }: StartLog, weekKey: string, tier: Tier): number {
  return canUseFeature(tier, 'unlimitedStarts') ? Infinity : Math.max(0, FREE_STARTS_PER_WEEK - (counts[weekKey] ?? 0));
}
