import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Wordmark } from '@/components/shell/Wordmark';
import { SizedText } from '@/components/tiles/SizedText';
import { useLiveState } from '@/lib/hooks/useRuntime';

import type { TvScaleProps } from './TvFrame';

export function TvIdleView({ scale }: TvScaleProps): ReactElement {
  const isRecoverable = useLiveState(({ recoverableWorkout }) => recoverableWorkout !== null);
  return (
    <View className="flex-1 items-center justify-center" style={{ gap: 14 * scale }}>
      <Wordmark fontSize={44 * scale} />
      <SizedText fontSize={56 * scale} className="text-center font-bold">
        {isRecoverable ? 'Your workout is waiting' : 'Ready when you are'}
      </SizedText>
      <SizedText fontSize={28 * scale} className="text-center text-muted-foreground">
        {isRecoverable ? 'Resume or finish it on your phone' : 'Start a workout on your phone'}
      </SizedText>
    </View>
  );
}
