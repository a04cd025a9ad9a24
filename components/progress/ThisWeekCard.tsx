import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryStatus } from '@/components/history/HistoryStates';
import { Card } from '@/components/ui/card';
import { StatGrid } from '@/components/ui/stat';
import { Heading, Text } from '@/components/ui/text';
import { formatDay } from '@/lib/format/dates';
import { usePeriodTotals, useTodayMs } from '@/lib/hooks/useProgress';
import { useUnits } from '@/lib/hooks/useRuntime';
import { useRefreshWorkouts } from '@/lib/hooks/useWorkouts';
import { computeWeekStartMs, DAY_MS, DAYS_PER_WEEK, WEEK_MS } from '@/lib/progress/calendar';

import { Bar } from './Bar';
import { describePeriod, formatPeriodStats } from './formatPeriodStats';

/** Keeps a day with little or no distance from filling the chart. */
const MIN_SCALE_M = 1000;

export function ThisWeekCard(): ReactElement {
  const units = useUnits();
  const todayMs = useTodayMs();
  const startMs = computeWeekStartMs(todayMs);
  const weekQuery = usePeriodTotals({ startMs, periodMs: WEEK_MS, periodCount: 1 });
  const daysQuery = usePeriodTotals({ startMs, periodMs: DAY_MS, periodCount: DAYS_PER_WEEK });
  const refreshWorkouts = useRefreshWorkouts();
  if (!weekQuery.isSuccess || !daysQuery.isSuccess) {
    return (
      <Card className="min-h-52">
        <QueryStatus query={{ isError: weekQuery.isError || daysQuery.isError, refetch: refreshWorkouts }} />
      </Card>
    );
  }
  const days = daysQuery.data;
  const maxDistanceM = Math.max(MIN_SCALE_M, ...days.map(({ distanceM }) => distanceM));
  const dayDescriptions = days
    .filter(({ workoutCount }) => workoutCount > 0)
    .map((day) => `${formatDay(day.startMs, 'weekday')}, ${describePeriod(day, units)}`);
  return (
    <Card>
      <Heading>This week</Heading>
      <StatGrid size="large" stats={formatPeriodStats(weekQuery.data[0], units)} />
      <View
        accessible
        role="img"
        aria-label={dayDescriptions.join('. ') || 'No workouts this week'}
        className="flex-row gap-[8px]"
      >
        {days.map((day) => (
          <View key={day.startMs} className="flex-1 gap-1">
            <View className="h-[56px] justify-end">
              {/* A workout without a distance still marks its day, with the shortest bar. */}
              <Bar segments={[{ value: day.distanceM || day.workoutCount, color: 'chart' }]} maxValue={maxDistanceM} />
            </View>
            <Text
              variant="caption"
              className={`text-center ${day.startMs === todayMs ? 'font-bold text-accent-text' : ''}`}
            >
              {formatDay(day.startMs, 'weekdayInitial')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
