import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { useIsTvConnected } from '@/components/tv/hooks';
import { IconButton } from '@/components/ui/button';
import { useRuntime } from '@/lib/hooks/useRuntime';

/**
 * Turns Activity for a phone that lies flat or has rotation locked, until Activity is left.
 * Absent with a TV connected, because iOS may apply the lock to the TV's scene.
 */
export function RotateButton({ isLandscape }: { isLandscape: boolean }): ReactElement {
  const { system } = useRuntime().services;
  const isTvConnected = useIsTvConnected();
  useEffect(() => (isTvConnected ? undefined : () => system.lockOrientation(null)), [system, isTvConnected]);
  return (
    <View className="w-12">
      {!isTvConnected && (
        <IconButton
          label="Rotate screen"
          icon={RotateCwSquare}
          onPress={() => system.lockOrientation(isLandscape ? 'portrait' : 'landscape')}
        />
      )}
    </View>
  );
}
