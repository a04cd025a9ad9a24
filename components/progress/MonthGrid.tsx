import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { PeriodTotals } from '@/lib/db/history';
import { formatDay } from '@/lib/format/dates';
import { useTodayMs } from '@/lib/hooks/useProgress';
import { useSystemState, useUnits } from '@/lib/hooks/useRuntime';
import { groupByWeek } from '@/lib/progress/calendar';
import { mergeClasses } from '@/lib/theme/mergeClasses';

import { describePeriod } from './formatPeriodStats';

const FONT_SIZE = 15;
/** Two digits fit a seventh of a 320 dp screen up to this scale. */
const MAX_FONT_SCALE = 1.4;

interface MonthGridProps {
  days: PeriodTotals[];
  selectedDayMs: number;
  onSelect: (dayMs: number) => void;
}

export function MonthGrid({ days, selectedDayMs, onSelect }: MonthGridProps): ReactElement {
  const units = useUnits();
  const todayMs = useTodayMs();
  const fontSize = useSystemState(({ fontScale }) => FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE));
  const textProps = { allowFontScaling: false, style: { fontSize, lineHeight: fontSize * 1.4 } };
  const weeks = groupByWeek(days);

  function renderDay(day: PeriodTotals | undefined, columnIndex: number): ReactElement {
    if (!day) return <View key={columnIndex} className="flex-1" />;
    const isToday = day.startMs === todayMs;
    const isSelected = day.startMs === selectedDayMs;
    const hasWorkout = day.workoutCount > 0;
    return (
      <Pressable
        key={columnIndex}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatDay(day.startMs, 'withoutYear')}${isToday ? ', today' : ''}, ${describePeriod(day, units)}`}
        onPress={() => onSelect(day.startMs)}
        className="h-[48px] flex-1 items-center justify-center active:opacity-60"
      >
        <View className={`rounded-full border-2 p-[2px] ${isSelected ? 'border-foreground' : 'border-transparent'}`}>
          <View
            className={mergeClasses(
              'h-[36px] w-[36px] items-center justify-center rounded-full',
              hasWorkout && 'bg-primary',
            )}
          >
            <Text
              {...textProps}
              className={mergeClasses(
                isToday && 'font-bold text-accent-text underline',
                hasWorkout && 'font-bold text-primary-foreground',
              )}
            >
              {new Date(day.startMs).getUTCDate()}
            </Text>
          </View>
        </View>
      </Pressable>
    );
  }

  return (
    // Extends into the screen margin, so that a day is 44 dp wide on a 320 dp screen.
    <View className="-mx-3">
      <View aria-hidden className="flex-row pb-1">
        {/* The second row of a month has no padding. */}
        {weeks[1].map((day, columnIndex) => (
          <Text key={columnIndex} {...textProps} variant="muted" className="flex-1 text-center">
            {formatDay(day!.startMs, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day">
        {weeks.map((week, rowIndex) => (
          <View key={rowIndex} className="flex-row">
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}
