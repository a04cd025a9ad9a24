import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { useSystemState } from '@/lib/hooks/useRuntime';
import type { Gradient } from '@/lib/theme/backgrounds';

const SCROLL_DURATION_MS = 9000;
const FADE_DURATION_MS = 900;
// The layer is twice as high as its container, so it covers the container at both ends.
const SCROLL_KEYFRAMES = css.keyframes({
  from: { transform: [{ translateY: '0%' }] },
  to: { transform: [{ translateY: '-50%' }] },
});
const FADE_KEYFRAMES = css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } });

function GradientLayer({ gradient }: { gradient: Gradient }): ReactElement {
  const [first, second, third] = gradient[useSystemState((state) => state.colorScheme)];
  return (
    <LinearGradient
      colors={[first, second, third, second, first]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent and cross-fades when `gradient` changes. Frames are drawn with no React render. */
export function AnimatedGradient({ gradient }: { gradient: Gradient }): ReactElement {
  const isReducedMotionEnabled = useSystemState((state) => state.isReducedMotionEnabled);
  const isForeground = useSystemState((state) => state.isForeground);
  const [fade, setFade] = useState({ from: gradient, to: gradient, count: 0 });
  if (fade.to !== gradient) setFade({ from: fade.to, to: gradient, count: fade.count + 1 });
  const hasFade = fade.count > 0 && !isReducedMotionEnabled;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Animated.View
        testID="animated-gradient"
        style={{
          height: '200%',
          animationName: SCROLL_KEYFRAMES,
          animationDuration: SCROLL_DURATION_MS,
          animationDirection: 'alternate',
          animationIterationCount: 'infinite',
          animationTimingFunction: 'ease-in-out',
          animationPlayState: isForeground && !isReducedMotionEnabled ? 'running' : 'paused',
        }}
      >
        <GradientLayer gradient={hasFade ? fade.from : gradient} />
        {hasFade && (
          <Animated.View
            key={fade.count}
            style={[StyleSheet.absoluteFill, { animationName: FADE_KEYFRAMES, animationDuration: FADE_DURATION_MS }]}
          >
            <GradientLayer gradient={gradient} />
          </Animated.View>
        )}
      </Animated.View>
    </View>
  );
}
