import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow, ListSection } from '@/components/ui/list';
import { useToast } from '@/components/ui/toast';
import { computeIdleDurationSec } from '@/lib/corrections/correctionForm';
import { formatDistance, formatDuration, joinQuantity } from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';
import { useCorrectWorkout, useRecordedSamples } from '@/lib/hooks/useCorrections';
import { useUnits } from '@/lib/hooks/useRuntime';
import type { Correction, Sport, Workout } from '@/lib/workout/types';

function describeCorrection(correction: Correction, sport: Sport, units: Units): string {
  const { countsIdleTime, keptRange, distanceM, recordedSport } = correction;
  const changes = [
    countsIdleTime && 'idle time counted',
    keptRange !== null && 'trimmed',
    distanceM !== null && `distance set to ${joinQuantity(formatDistance(distanceM, units))}`,
    sport !== recordedSport && `marked as a ${sport}`,
  ];
  return `Corrected: ${changes.filter(Boolean).join(', ')}.`;
}

/** Summary stays mounted under the form, so auto-sync keeps waiting. */
function openCorrectionForm(workoutId: string): void {
  router.navigate(`/corrections/${workoutId}`);
}

function IdleTimeRow({ workout }: { workout: Workout }): ReactElement {
  const { data: samples } = useRecordedSamples(workout.id);
  const duration = samples ? formatDuration(computeIdleDurationSec(workout, samples)).spoken : 'a long time';
  return (
    <ListRow
      label="Idle time left out"
      description={`Stillmile saw no movement for ${duration}. If you kept going, you can count it.`}
      onPress={() => openCorrectionForm(workout.id)}
    />
  );
}

export function CorrectionSection({ workout }: { workout: Workout }): ReactElement {
  const { id, correction, sport } = workout;
  const units = useUnits();
  const showToast = useToast();
  const { mutate: saveCorrection, isPending } = useCorrectWorkout(id);
  const [isConfirming, setIsConfirming] = useState(false);

  function restoreOriginal(): void {
    saveCorrection(null, {
      onSuccess: () => showToast('The workout is back as it was recorded.'),
      onError: () => showToast('Couldn’t restore the original. Free some storage and try again.'),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <ListSection>
      {workout.idleRanges.length > 0 && !correction?.countsIdleTime && <IdleTimeRow workout={workout} />}
      <ListRow
        label="Correct workout"
        description={
          correction
            ? describeCorrection(correction, sport, units)
            : `Set the distance, trim it, or mark it as a ${sport === 'run' ? 'walk' : 'run'}.`
        }
        onPress={() => openCorrectionForm(id)}
      />
      {correction && <ListRow label="Restore original" trailingIcon={Undo2} onPress={() => setIsConfirming(true)} />}
      {isConfirming && (
        <ConfirmDialog
          title="Restore the original?"
          description="Your correction is removed, and the workout goes back to what was recorded."
          confirmLabel="Restore"
          isBusy={isPending}
          onConfirm={restoreOriginal}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ListSection>
  );
}
