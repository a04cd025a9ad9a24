import Square from 'lucide-react-native/icons/square';
import { type ReactElement, useEffect, useState } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useSystemState } from '@/lib/hooks/useRuntime';
import { usePalette } from '@/lib/theme/usePalette';

import { ControlButton, type ControlSize } from './ControlButton';

const HOLD_DURATION_MS = 1000;

interface FinishButtonProps extends ControlSize {
  isBusy: boolean;
  onHold: () => void;
  onTap: () => void;
  /** Activation by a screen reader or a switch, neither of which can hold. */
  onAccessibleActivate: () => void;
}

/** Fills as it is held. Under reduced motion it is filled at once. */
export function FinishButton({
  isBusy,
  onHold,
  onTap,
  onAccessibleActivate,
  ...size
}: FinishButtonProps): ReactElement {
  const palette = usePalette();
  const isScreenReaderEnabled = useSystemState((state) => state.isScreenReaderEnabled);
  const fillDurationMs = useSystemState((state) => (state.isReducedMotionEnabled ? 0 : HOLD_DURATION_MS));
  const fillPercent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${fillPercent.get()}%` }));
  const [isHeld, setIsHeld] = useState(false);

  // Pressable's `onLongPress` is cancelled by 10 dp of movement, which a runner's finger exceeds.
  useEffect(() => {
    if (!isHeld) return;
    fillPercent.set(withTiming(100, { duration: fillDurationMs, easing: Easing.linear }));
    const timer = setTimeout(() => {
      setIsHeld(false);
      onHold();
    }, HOLD_DURATION_MS);
    return () => {
      clearTimeout(timer);
      fillPercent.set(0);
    };
  }, [isHeld, fillDurationMs, fillPercent, onHold]);

  return (
    <ControlButton
      {...size}
      variant="outline"
      icon={Square}
      label="Finish"
      caption={isBusy ? 'Saving…' : 'Hold'}
      disabled={isBusy}
      accessibilityActions={[{ name: 'activate', label: 'Finish' }]}
      onAccessibilityAction={onAccessibleActivate}
      onAccessibilityTap={onAccessibleActivate}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      onPress={isScreenReaderEnabled ? onAccessibleActivate : onTap}
    >
      <Animated.View
        style={[
          { position: 'absolute', left: 0, top: 0, bottom: 0, opacity: 0.45, backgroundColor: palette.destructive },
          fillStyle,
        ]}
      />
    </ControlButton>
  );
}
