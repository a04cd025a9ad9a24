import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { DeleteWorkoutDialog } from '@/components/history/DeleteWorkoutDialog';
import { Button } from '@/components/ui/button';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { Workout } from '@/lib/workout/types';

import { WorkoutScreen } from './WorkoutScreen';

/** Finish has already stored the workout, so Save only navigates. */
function SummaryActions({ workout }: { workout: Workout }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button className="grow" variant="outline" label="Discard" onPress={() => setIsConfirming(true)} />
      <Button className="grow-[6]" label="Save" onPress={() => router.replace(`/workouts/${workout.id}`)} />
      {isConfirming && (
        <DeleteWorkoutDialog
          workout={workout}
          actionLabel="Discard"
          onClose={() => setIsConfirming(false)}
          onDeleted={() => router.dismissTo('/')}
        />
      )}
    </>
  );
}

export function SummaryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { exportQueue } = useRuntime();
  // Discard navigates only after the deletion, which leaves no queued export to release.
  useEffect(() => () => exportQueue.releaseAutoSync(id), [exportQueue, id]);
  return (
    <WorkoutScreen workoutId={id} title="Summary" renderFooter={(workout) => <SummaryActions workout={workout} />} />
  );
}
