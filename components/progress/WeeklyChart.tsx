import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createScrubGesture } from '@/components/charts/createScrubGesture';
import { Text } from '@/components/ui/text';
import type { PeriodTotals } from '@/lib/db/history';
import { formatDay } from '@/lib/format/dates';
import { joinQuantity } from '@/lib/format/quantities';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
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

/** A bar is narrower than a finger, so the whole chart is one target, on which a tap or a drag selects a week. */
export function WeeklyChart({ weeks, metric, selectedWeek, onSelect }: WeeklyChartProps): ReactElement {
  const units = useUnits();
  const segmentsByWeek = weeks.map(metric.getSegments);
  const values = segmentsByWeek.map(sumSegments);
  const maxValue = Math.max(...values);
  const [size, handleLayout] = useMeasuredSize();
  const gesture = createScrubGesture((xDp) => {
    const week = size && weeks[Math.floor((xDp / size.width) * weeks.length)];
    if (week) onSelect(week.startMs);
  });
  return (
    <View className="gap-1">
      <Text variant="caption" isTabular>
        {maxValue > 0 ? `Highest ${joinQuantity(metric.formatValue(maxValue, units))}` : 'None recorded in these weeks'}
      </Text>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          role="group"
          aria-label={metric.title}
          className="flex-row border-t border-border"
          onLayout={handleLayout}
        >
          {weeks.map((week, index) => (
            <View
              key={index}
              accessible
              role="img"

              aria-label={`Week of ${formatDay(week.startMs, 'shortWithYear')}, ${values[index] > 0 ? metric.formatValue(values[index], units).spoken : 'none recorded'}`}

              className="flex-1 gap-[3px]"
            >
              <View className={mergeClasses('h-[128px] justify-end px-[3px]', week === selectedWeek && 'bg-muted')}>
                <Bar segments={segmentsByWeek[index]} maxValue={maxValue} />
              </View>
              <View className={mergeClasses('h-[3px] rounded-full', week === selectedWeek && 'bg-foreground')} />
            </View>
          ))}
        </View>
      </GestureDetector>
      <View aria-hidden className="flex-row justify-between">
        <Text variant="caption">{formatDay(weeks[0].startMs, 'short')}</Text>
        <Text variant="caption">{formatDay(weeks[weeks.length - 1].startMs, 'short')}</Text>
      </View>
    </View>
  );
}
