import { useStore } from 'zustand';

import { useRuntime, useTier } from '@/lib/hooks/useRuntime';
import { resolveTvLayout } from '@/lib/layouts/resolveLayouts';
import type { ScreenLayout } from '@/lib/layouts/screenLayout';

export function useIsTvConnected(): boolean {
  return useStore(useRuntime().services.externalDisplay, ({ isConnected }) => isConnected);
}

export function useTvLayout(): ScreenLayout {
  return resolveTvLayout(useStore(useRuntime().layouts), useTier());
}
