import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BackButton } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { ErrorMessage, LoadingMessage } from '@/components/ui/state-message';
import { useRecordedSamples } from '@/lib/hooks/useCorrections';
import { useRefreshWorkouts, useWorkout } from '@/lib/hooks/useWorkouts';

import { CORRECTION_TITLE, CorrectionForm } from './CorrectionForm';

export function CorrectionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: workout, isError: hasWorkoutError } = useWorkout(id);
  const { data: samples, isError: hasSamplesError } = useRecordedSamples(id);
  const refreshWorkouts = useRefreshWorkouts();
  // Workout Detail explains a missing workout.
  if (workout === null) return <Redirect href={`/workouts/${id}`} />;
  if (workout && samples) return <CorrectionForm key={id} workout={workout} samples={samples} />;
  return (
    <Screen title={CORRECTION_TITLE} leading={<BackButton />}>
      {hasWorkoutError || hasSamplesError ? (
        <ErrorMessage
          title="Couldn’t open the recording"
          description="The workout hasn’t been changed."
          onRetry={refreshWorkouts}
        />
      ) : (
        <LoadingMessage label="Opening the recording…" />
      )}
    </Screen>
  );
}
