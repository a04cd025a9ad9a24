import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { QueryStatus } from '@/components/history/HistoryStates';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StatGrid } from '@/components/ui/stat';
import { formatDay, formatDayRange } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';
import { usePeriodTotals, useTodayMs } from '@/lib/hooks/useProgress';
import { useUnits } from '@/lib/hooks/useRuntime';
import { computeWeekPage, computeWeekStartMs, DAY_MS, type DayRange, WEEK_MS } from '@/lib/progress/calendar';

import { BestEffortList } from './BestEffortList';
import { formatPeriodStats } from './formatPeriodStats';
import { PeriodNavigator } from './PeriodNavigator';
import { TREND_METRICS } from './trendMetrics';
import { WeeklyChart } from './WeeklyChart';
import { ZoneTotals } from './ZoneTotals';

const WEEKS_PER_PAGE = 12;
const METRIC_OPTIONS = TREND_METRICS.map((metric) => ({ value: metric, label: metric.label }));

export function TrendsView({ firstDayMs, lastDayMs }: DayRange): ReactElement {
  const units = useUnits();
  const [metric, setMetric] = useState(TREND_METRICS[0]);
  const [requestedWeekMs, setRequestedWeekMs] = useState<number | null>(null);
  const [firstWeekMs, currentWeekMs, lastWeekMs] = [firstDayMs, useTodayMs(), lastDayMs].map(computeWeekStartMs);
  const weekMs = Math.max(firstWeekMs, Math.min(lastWeekMs, requestedWeekMs ?? currentWeekMs));
  const query = usePeriodTotals(computeWeekPage(weekMs, lastWeekMs, WEEKS_PER_PAGE));
  if (!query.isSuccess) return <QueryStatus query={query} />;

  const weeks = query.data;
  const pageStartMs = weeks[0].startMs;
  const pageEndMs = pageStartMs + WEEKS_PER_PAGE * WEEK_MS;
  // While another page loads, `weeks` is still the previous one.
  const week = weeks.find(({ startMs }) => startMs >= weekMs) ?? weeks[WEEKS_PER_PAGE - 1];
  const moveSelection = (weekCount: number): void => setRequestedWeekMs(weekMs + weekCount * WEEK_MS);
  return (
    <>
      <Card>
        <PeriodNavigator
          title={metric.title}
          caption={formatDayRange(pageStartMs, pageEndMs - DAY_MS)}
          periodName={`${WEEKS_PER_PAGE} weeks`}
          hasPrevious={firstWeekMs < pageStartMs}
          hasNext={lastWeekMs >= pageEndMs}
          onStep={(direction) => moveSelection(direction * WEEKS_PER_PAGE)}
        />
        <SegmentedControl label="Weekly total" options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
        <WeeklyChart weeks={weeks} metric={metric} selectedWeek={week} onSelect={setRequestedWeekMs} />
        <View className="gap-3 border-t border-border pt-3">
          <PeriodNavigator
            title={week.startMs === currentWeekMs ? 'This week' : `Week of ${formatDay(week.startMs, 'short')}`}
            caption={formatCount(week.workoutCount, 'workout')}
            periodName="week"
            hasPrevious={firstWeekMs < weekMs}
            hasNext={lastWeekMs > weekMs}
            onStep={moveSelection}
          />
          <StatGrid stats={formatPeriodStats(week, units)} />
          <ZoneTotals zoneDurationsSec={week.zoneDurationsSec} />
        </View>
      </Card>
      <BestEffortList />
    </>
  );
}
