import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatMonthTotals } from '@/components/history/formatMonthTotals';
import { QueryStatus } from '@/components/history/HistoryStates';
import { WorkoutCard } from '@/components/history/WorkoutCard';
import { Heading, Text } from '@/components/ui/text';
import { formatDay, formatMonth } from '@/lib/format/dates';
import { useDayWorkouts, usePeriodTotals, useTodayMs } from '@/lib/hooks/useProgress';
import { useUnits } from '@/lib/hooks/useRuntime';
import { computeMonthDays, DAY_MS, type DayRange, getMonthKey } from '@/lib/progress/calendar';

import { MonthGrid } from './MonthGrid';
import { PeriodNavigator } from './PeriodNavigator';

function DayWorkouts({ dayMs }: { dayMs: number }): ReactNode {
  const query = useDayWorkouts(dayMs);
  if (!query.isSuccess) return <QueryStatus query={query} />;
  if (query.data.length === 0)
    return <Text variant="muted">No workouts on this day. Days with a workout have a filled circle.</Text>;
  return query.data.map((workout) => <WorkoutCard key={workout.id} workout={workout} />);
}

export function CalendarView({ firstDayMs, lastDayMs }: DayRange): ReactElement {
  const units = useUnits();
  const todayMs = useTodayMs();
  /** A day of the shown month. Until one is tapped, the month's latest workout is selected. */
  const [cursor, setCursor] = useState<{ dayMs: number; isSelected: boolean } | null>(null);
  const cursorMs = cursor?.dayMs ?? todayMs;
  const query = usePeriodTotals(computeMonthDays(cursorMs));
  if (!query.isSuccess) return <QueryStatus query={query} />;

  const days = query.data;
  const { startMs } = days[0];
  const endMs = startMs + days.length * DAY_MS;
  const latestWorkoutDay = days.filter(({ workoutCount }) => workoutCount > 0).at(-1);
  const selectedDayMs = cursor?.isSelected ? cursorMs : (latestWorkoutDay?.startMs ?? cursorMs);
  const sumField = (field: 'workoutCount' | 'distanceM'): number => days.reduce((sum, day) => sum + day[field], 0);
  return (
    <>
      <PeriodNavigator
        title={formatMonth(getMonthKey(startMs))}
        caption={formatMonthTotals({ workoutCount: sumField('workoutCount'), distanceM: sumField('distanceM') }, units)}
        periodName="month"
        hasPrevious={firstDayMs < startMs}
        hasNext={lastDayMs >= endMs}
        onStep={(direction) => setCursor({ dayMs: direction < 0 ? startMs - DAY_MS : endMs, isSelected: false })}
      />
      <MonthGrid
        days={days}
        selectedDayMs={selectedDayMs}
        onSelect={(dayMs) => setCursor({ dayMs, isSelected: true })}
      />
      <View className="gap-3 border-t border-border pt-4">
        <Heading level={3} variant="strong">
          {formatDay(selectedDayMs, 'withoutYear')}
        </Heading>
        <DayWorkouts dayMs={selectedDayMs} />
      </View>
    </>
  );
}
