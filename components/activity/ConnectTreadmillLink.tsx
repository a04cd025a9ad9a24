import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { SizedText } from '@/components/tiles/SizedText';
import { mergeClasses } from '@/lib/theme/mergeClasses';

export function ConnectTreadmillLink({
  textScale,
  className,
}: {
  textScale: number;
  className?: string;
}): ReactElement {
  return (
    <Pressable
      role="button"
      className={mergeClasses('min-h-12 items-center justify-center bg-muted px-4 active:opacity-60', className)}
      onPress={() => router.navigate('/devices')}
    >
      <SizedText fontSize={14 * textScale} className="font-bold underline">
        Connect a treadmill
      </SizedText>
    </Pressable>
  );
}
