import type { ReactElement } from 'react';

import { useLiveState } from '@/lib/hooks/useRuntime';
import { selectGradient } from '@/lib/theme/backgrounds';
import { computeZoneIndex } from '@/lib/workout/zones';

import { AnimatedGradient } from './AnimatedGradient';
import { useBackground } from './useBackground';

export function AnimatedBackground(): ReactElement | null {
  const background = useBackground();
  const gradient = useLiveState(({ readings: { hr }, workout }) => {
    const zoneIndex = workout && hr !== null ? computeZoneIndex(hr, workout.zones) : 0;
    return background && selectGradient(background, zoneIndex);
  });
  return gradient ? <AnimatedGradient gradient={gradient} /> : null;
}
