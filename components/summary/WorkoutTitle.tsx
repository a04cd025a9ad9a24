import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { DiscardChangesGuard } from '@/components/shell/DiscardChanges';
import { Button, IconButton } from '@/components/ui/button';
import { Heading, Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { formatStartTime } from '@/lib/format/dates';
import { useRefreshWorkouts, useRenameWorkout } from '@/lib/hooks/useWorkouts';
import { createDefaultTitle, MAX_TITLE_LENGTH, normalizeTitle } from '@/lib/workout/createWorkout';
import type { Workout } from '@/lib/workout/types';

/** Stores each keystroke, so that no way of leaving loses the title, a force-quit included. */
function TitleEditor({ workout, onClose }: { workout: Workout; onClose: () => void }): ReactElement {
  const [text, setText] = useState(workout.title);
  const { mutate: renameWorkout, isError } = useRenameWorkout(workout.id);
  const refreshWorkouts = useRefreshWorkouts();
  useEffect(() => refreshWorkouts, [refreshWorkouts]);

  function saveTitle(input: string, onSuccess?: () => void): void {
    setText(input);
    renameWorkout(normalizeTitle(input, workout), { onSuccess });
  }

  return (
    <View className="gap-2 pb-2">
      <TextField
        label="Title"
        value={text}
        placeholder={createDefaultTitle(workout)}
        maxLength={MAX_TITLE_LENGTH}
        hint={text.length >= MAX_TITLE_LENGTH ? `A title can have up to ${MAX_TITLE_LENGTH} characters.` : undefined}
        error={isError ? 'Couldn’t save the title. Free some storage and try again.' : null}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(input) => saveTitle(input)}
        onSubmitEditing={() => saveTitle(text, onClose)}
      />
      <Button variant="secondary" label={isError ? 'Try again' : 'Done'} onPress={() => saveTitle(text, onClose)} />
      <DiscardChangesGuard hasChanges={isError} description="The workout is saved, but the title you typed isn’t." />
    </View>
  );
}

export function WorkoutTitle({ workout }: { workout: Workout }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View>
      {isEditing ? (
        <TitleEditor workout={workout} onClose={() => setIsEditing(false)} />
      ) : (
        <View className="flex-row items-center">
          <Heading variant="title" className="shrink">
            {workout.title}
          </Heading>
          <IconButton label="Edit title" icon={Pencil} color="mutedForeground" onPress={() => setIsEditing(true)} />
        </View>
      )}
      <Text variant="muted">{formatStartTime(workout, 'withYear')}</Text>
    </View>
  );
}
