import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { CARD_CLASSES } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { StatGrid } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { formatStartTime } from '@/lib/format/dates';
import { useTodayMs } from '@/lib/hooks/useProgress';
import { useUnits } from '@/lib/hooks/useRuntime';
import { getWallClockDate } from '@/lib/workout/localTime';
import type { Workout } from '@/lib/workout/types';

import { formatWorkoutStats } from './formatWorkoutStats';

export function openWorkout(workoutId: string): void {
  router.navigate(`/workouts/${workoutId}`);
}

interface WorkoutCardProps extends Pick<PressableProps, 'onPress' | 'accessibilityActions' | 'onAccessibilityAction'> {
  workout: Workout;
}

export function WorkoutCard({
  workout,
  onPress = () => openWorkout(workout.id),
  accessibilityActions,
  onAccessibilityAction,
}: WorkoutCardProps): ReactElement {
  const { distance, time, heartRate } = formatWorkoutStats(workout, useUnits());
  const stats = [distance, time, heartRate];
  const isThisYear = getWallClockDate(workout).getUTCFullYear() === new Date(useTodayMs()).getUTCFullYear();
  const startTime = formatStartTime(workout, isThisYear ? 'withoutYear' : 'withYear');
  const spokenStats = stats.map(({ label, quantity }) => `${label} ${quantity.spoken}`);
  return (
    <Pressable
      role="button"
      aria-label={[workout.title, startTime, ...spokenStats].join(', ')}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={onAccessibilityAction}
      onPress={onPress}
      className={`${CARD_CLASSES} active:bg-muted`}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="heading">{workout.title}</Text>
          <Text variant="muted">{startTime}</Text>
        </View>
        <Icon as={ChevronRight} color="mutedForeground" />
      </View>
      <View aria-hidden>
        <StatGrid stats={stats} />
      </View>
    </Pressable>
  );
}
