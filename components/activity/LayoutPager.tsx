import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TileGrid } from '@/components/tiles/TileGrid';
import { useSystemState } from '@/lib/hooks/useRuntime';

import type { LayoutSelection } from './useLayoutSelection';

const ACTIVATION_DISTANCE_DP = 16;
const SWIPE_DISTANCE_DP = 48;

/** The selected layout's tiles. A horizontal swipe selects the next or the previous layout. */
export function LayoutPager({ selection }: { selection: LayoutSelection }): ReactElement {
  const fontScale = useSystemState((state) => state.fontScale);
  const dragFactor = useSystemState((state) => (state.isReducedMotionEnabled ? 0 : 0.5));
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP])
    .failOffsetY([-ACTIVATION_DISTANCE_DP * 2, ACTIVATION_DISTANCE_DP * 2])
    .onUpdate(({ translationX }) => offsetX.set(translationX * dragFactor))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE_DP) {
        selection.moveSelection(translationX < 0 ? 1 : -1);
        // The new layout enters from the opposite side.
        offsetX.set(-translationX * dragFactor);
      }
      offsetX.set(withTiming(0, { duration: 180 }));
    });
  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[{ flex: 1 }, animatedStyle]}>
          <TileGrid tiles={selection.layout.tiles} fontScale={fontScale} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
