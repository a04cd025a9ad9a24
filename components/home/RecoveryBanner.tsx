import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatWorkoutStats } from '@/components/history/formatWorkoutStats';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorText } from '@/components/ui/error-text';
import { StatGrid } from '@/components/ui/stat';
import { Heading, Text } from '@/components/ui/text';
import { formatStartTime } from '@/lib/format/dates';
import { useRuntime, useUnits } from '@/lib/hooks/useRuntime';
import type { Workout } from '@/lib/workout/types';

export function RecoveryBanner({ workout }: { workout: Workout }): ReactElement {
  const { recorder } = useRuntime();
  const { distance, time, heartRate } = formatWorkoutStats(workout, useUnits());
  const finishMutation = useMutation({
    mutationFn: () => recorder.finishWorkout(),
    onSuccess: () => router.navigate(`/summary/${workout.id}`),
  });

  function resumeWorkout(): void {
    recorder.resumeWorkout();
    router.navigate('/activity');
  }

  return (
    <Card className="border-warning">
      <View>
        <Heading>Unfinished workout</Heading>
        <Text variant="muted">{formatStartTime(workout, 'withoutYear')}</Text>
      </View>
      <StatGrid stats={[distance, time, heartRate]} />
      <Text className="text-sm">
        Stillmile closed during this workout. Carry on with it, or finish and keep what was recorded.
      </Text>
      {finishMutation.isError && (
        <ErrorText>Couldn’t save this workout. Nothing is lost. Free some storage, then tap Finish again.</ErrorText>
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button
          className="grow"
          variant="outline"
          label="Finish"
          isBusy={finishMutation.isPending}
          onPress={() => finishMutation.mutate()}
        />
        <Button className="grow" label="Resume" disabled={finishMutation.isPending} onPress={resumeWorkout} />
      </View>
    </Card>
  );
}
