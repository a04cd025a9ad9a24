import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Text } from '@/components/ui/text';
import { useLiveState, useRuntime } from '@/lib/hooks/useRuntime';

import { ControlButton } from './ControlButton';
import { FinishButton } from './FinishButton';
import { useSingleTap } from './useSingleTap';

const HINT_TIMEOUT_MS = 10_000;
const CONFIRMATION_TEXT = {
  title: 'Finish this workout?',
  description: 'Recording stops and your summary opens.',
  confirmLabel: 'Finish workout',
};
const FAILURE_TEXT = {
  title: 'Couldn’t finish your workout',
  description: 'It’s paused and nothing is lost. Free some storage on your phone, then try again.',
  confirmLabel: 'Try again',
};

function FinishHint({ onFinish }: { onFinish: () => void }): ReactElement {
  return (
    <View className="max-w-full flex-row flex-wrap items-center justify-center gap-x-3 gap-y-1 rounded-lg bg-foreground p-2">
      <Text variant="strong" className="px-2 text-background">
        Hold to finish
      </Text>
      <Button variant="secondary" label="Finish now" onPress={onFinish} />
    </View>
  );
}

interface WorkoutControlsProps {
  isVertical: boolean;
  /** The width of the whole row or column, with its padding. */
  width: number;
  textScale: number;
}

export function WorkoutControls({ isVertical, width, textScale }: WorkoutControlsProps): ReactElement {
  const { recorder } = useRuntime();
  const isPaused = useLiveState(({ workout }) => workout?.state === 'paused');
  const [prompt, setPrompt] = useState<'hint' | 'confirmation' | null>(null);
  const finish = useMutation({ mutationFn: () => recorder.finishWorkout() });
  const markLap = useSingleTap(() => recorder.markLap());
  const togglePause = useSingleTap(() => (isPaused ? recorder.resumeWorkout() : recorder.pauseWorkout()));

  useEffect(() => {
    if (prompt !== 'hint') return;
    const timer = setTimeout(() => setPrompt(null), HINT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [prompt]);

  function closePrompt(): void {
    setPrompt(null);
    if (finish.isError) finish.reset();
  }

  const buttonSize = { width: isVertical ? width - 12 : (width - 48) / 3, textScale };
  return (
    <>
      <View className={isVertical ? 'gap-2 py-2 pr-3' : 'flex-row gap-2 px-4 py-3'} style={{ width }}>
        <ControlButton
          {...buttonSize}
          variant="secondary"
          icon={Flag}
          label="Lap"
          disabled={isPaused}
          onPress={markLap}
        />
        <ControlButton
          {...buttonSize}
          variant="primary"
          icon={isPaused ? Play : Pause}
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={togglePause}
        />
        <FinishButton
          {...buttonSize}
          isBusy={finish.isPending}
          onHold={finish.mutate}
          onTap={() => setPrompt('hint')}
          onAccessibleActivate={() => setPrompt('confirmation')}
        />
      </View>
      {prompt === 'hint' && (
        <View
          role="alert"
          className="absolute left-4 items-end"
          pointerEvents="box-none"
          style={isVertical ? { right: width + 8, bottom: 8 } : { right: 16, bottom: 84 }}
        >
          <FinishHint onFinish={() => setPrompt('confirmation')} />
        </View>
      )}
      {(prompt === 'confirmation' || finish.isError) && (
        <ConfirmDialog
          {...(finish.isError ? FAILURE_TEXT : CONFIRMATION_TEXT)}
          isBusy={finish.isPending}
          onConfirm={() => finish.mutate()}
          onCancel={closePrompt}
        />
      )}
    </>
  );
}
