import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useToast } from '@/components/ui/toast';
import { formatStartTime } from '@/lib/format/dates';
import { useDeleteWorkout } from '@/lib/hooks/useWorkouts';
import type { Workout } from '@/lib/workout/types';

interface DeleteWorkoutDialogProps {
  workout: Workout;
  actionLabel: 'Delete' | 'Discard';
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteWorkoutDialog({
  workout,
  actionLabel,
  onClose,
  onDeleted,
}: DeleteWorkoutDialogProps): ReactElement {
  const deletion = useDeleteWorkout(workout.id);
  const showToast = useToast();
  return (
    <ConfirmDialog
      title={`${actionLabel} this workout?`}
      description={`The workout from ${formatStartTime(workout, 'withoutYear')} will be removed from Stillmile for good. Copies you exported stay where they are.`}
      confirmLabel={actionLabel}
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={() =>
        deletion.mutate(undefined, {
          onSuccess: onDeleted,
          onError: () => showToast(`Couldn’t ${actionLabel.toLowerCase()} this workout. It’s still saved. Try again.`),
          onSettled: onClose,
        })
      }
      onCancel={() => {
        if (!deletion.isPending) onClose();
      }}
    />
  );
}
