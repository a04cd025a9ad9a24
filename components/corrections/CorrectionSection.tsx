import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow, ListSection } from '@/components/ui/list';
import { useToast } from '@/components/ui/toast';
import { formatDistance, joinQuantity } from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';
import { useCorrectWorkout } from '@/lib/hooks/useCorrections';
import { useUnits } from '@/lib/hooks/useRuntime';
import type { Correction, Sport, Workout } from '@/lib/workout/types';

function describeCorrection({ keptRange, distanceM, recordedSport }: Correction, sport: Sport, units: Units): string {
  const changes = [
    keptRange !== null && 'trimmed',
    distanceM !== null && `distance set to ${joinQuantity(formatDistance(distanceM, units))}`,
    sport !== recordedSport && `marked as a ${sport}`,
  ];
  return `Corrected: ${changes.filter(Boolean).join(', ')}.`;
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
      <ListRow
        label="Correct workout"
        description={
          correction
            ? describeCorrection(correction, sport, units)
            : `Set the distance, trim it, or mark it as a ${sport === 'run' ? 'walk' : 'run'}.`
        }
        // Summary stays mounted under the form, so auto-sync keeps waiting.
        onPress={() => router.navigate(`/corrections/${id}`)}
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
