import { useSystemState } from '@/lib/hooks/useRuntime';

import { type Palette, PALETTES } from './palette';

export function usePalette(): Palette {
  return PALETTES[useSystemState((state) => state.colorScheme)];
}
