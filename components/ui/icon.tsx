import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

interface IconProps {
  as: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ as: Glyph, color = 'foreground', size = 20 }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} />
    </View>
  );
}
