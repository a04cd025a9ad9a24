import type { PeriodTotals } from '@/lib/db/history';
import { formatClimb, formatDistance, formatDuration, type Quantity } from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';
import { ZONE_COLOR_TOKENS } from '@/lib/theme/palette';

import type { BarSegment } from './Bar';

export interface TrendMetric {
  label: string;
  title: string;
  getSegments: (week: PeriodTotals) => BarSegment[];
  formatValue: (value: number, units: Units) => Quantity;
}

export const TREND_METRICS: readonly TrendMetric[] = [
  {
    label: 'Distance',
    title: 'Weekly distance',
    getSegments: ({ distanceM }) => [{ value: distanceM, color: 'chart' }],
    formatValue: (distanceM, units) => formatDistance(distanceM, units, 1),
  },
  {
    label: 'Time',
    title: 'Weekly time',
    getSegments: ({ durationSec }) => [{ value: durationSec, color: 'chart' }],
    formatValue: formatDuration,
  },
  {
    label: 'Climb',
    title: 'Weekly climb',
    getSegments: ({ elevationGainM }) => [{ value: elevationGainM ?? 0, color: 'chart' }],
    formatValue: formatClimb,
  },
  {
    label: 'Zones',
    title: 'Weekly zone time',
    getSegments: ({ zoneDurationsSec }) =>
      zoneDurationsSec.map((value, zoneIndex) => ({ value, color: ZONE_COLOR_TOKENS[zoneIndex] })).slice(1),
    formatValue: formatDuration,
  },
];
