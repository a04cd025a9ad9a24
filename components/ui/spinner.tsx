import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useSystemState } from '@/lib/hooks/useRuntime';
import type { ColorToken } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

import { Icon } from './icon';

/** Decorative: the text beside it says what is loading. */
export function Spinner({ color = 'mutedForeground' }: { color?: ColorToken }): ReactElement {
  const palette = usePalette();
  const isReducedMotionEnabled = useSystemState((state) => state.isReducedMotionEnabled);
  if (isReducedMotionEnabled) return <Icon as={LoaderCircle} color={color} />;
  return <ActivityIndicator aria-hidden color={palette[color]} />;
}
