import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { DeleteWorkoutDialog } from '@/components/history/DeleteWorkoutDialog';
import { navigateBack } from '@/components/shell/Header';
import { IconButton } from '@/components/ui/button';
import type { Workout } from '@/lib/workout/types';

import { WorkoutScreen } from './WorkoutScreen';

function DeleteButton({ workout }: { workout: Workout }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton label="Delete" icon={Trash} color="destructiveText" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <DeleteWorkoutDialog
          workout={workout}
          actionLabel="Delete"
          onClose={() => setIsConfirming(false)}
          onDeleted={navigateBack}
        />
      )}
    </>
  );
}

export function WorkoutDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WorkoutScreen workoutId={id} title="Workout" renderTrailing={(workout) => <DeleteButton workout={workout} />} />
  );
}
