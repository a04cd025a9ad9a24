import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { PeriodTotals } from '@/lib/db/history';
import { formatDay } from '@/lib/format/dates';
import { joinQuantity } from '@/lib/format/quantities';
import { useUnits } from '@/lib/hooks/useRuntime';
import { mergeClasses } from '@/lib/theme/mergeClasses';

import { Bar, sumSegments } from './Bar';
import type { TrendMetric } from './trendMetrics';

interface WeeklyChartProps {
  weeks: PeriodTotals[];
  metric: TrendMetric;
  selectedWeek: PeriodTotals;
  onSelect: (weekMs: number) => void;
}

export function WeeklyChart({ weeks, metric, selectedWeek, onSelect }: WeeklyChartProps): ReactElement {
  const units = useUnits();
  const segmentsByWeek = weeks.map(metric.getSegments);
  const values = segmentsByWeek.map(sumSegments);
  const maxValue = Math.max(...values);
  return (
    <View className="gap-1">
      <Text variant="caption" isTabular>
        {maxValue > 0 ? `Highest ${joinQuantity(metric.formatValue(maxValue, units))}` : 'None recorded in these weeks'}
      </Text>
      <View role="radiogroup" aria-label={metric.title} className="flex-row border-t border-border">
        {weeks.map((week, index) => (
          <Pressable
            key={index}
            role="radio"
            aria-checked={week === selectedWeek}
            aria-label={`Week of ${formatDay(week.startMs, 'shortWithYear')}, ${values[index] > 0 ? metric.formatValue(values[index], units).spoken : 'none recorded'}`}
            onPress={() => onSelect(week.startMs)}
            className="flex-1 gap-[3px] active:opacity-60"
          >
            <View className={mergeClasses('h-[128px] justify-end px-[3px]', week === selectedWeek && 'bg-muted')}>
              <Bar segments={segmentsByWeek[index]} maxValue={maxValue} />
            </View>
            <View className={mergeClasses('h-[3px] rounded-full', week === selectedWeek && 'bg-foreground')} />
          </Pressable>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between">
        <Text variant="caption">{formatDay(weeks[0].startMs, 'short')}</Text>
        <Text variant="caption">{formatDay(weeks[weeks.length - 1].startMs, 'short')}</Text>
      </View>
    </View>
  );
}
