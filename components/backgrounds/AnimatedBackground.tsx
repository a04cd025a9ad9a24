import type { ReactElement } from 'react';

import { formatZone } from '@/lib/activity/metrics';
import { useLiveState } from '@/lib/hooks/useRuntime';
import { selectGradient } from '@/lib/theme/backgrounds';

import { AnimatedGradient } from './AnimatedGradient';
import { useBackground } from './useBackground';

export function AnimatedBackground(): ReactElement | null {
  const background = useBackground();
  const gradient = useLiveState((state) => background && selectGradient(background, formatZone(state).zoneIndex ?? 0));
  return gradient ? <AnimatedGradient gradient={gradient} /> : null;
}
