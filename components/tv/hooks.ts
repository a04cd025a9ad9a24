import { useStore } from 'zustand';

import { useRuntime } from '@/lib/hooks/useRuntime';
import { resolveTvLayout } from '@/lib/layouts/resolveLayouts';
import type { ScreenLayout } from '@/lib/layouts/screenLayout';
import { selectTier } from '@/stores/entitlementStore';

export function useIsTvConnected(): boolean {
  return useStore(useRuntime().services.externalDisplay, ({ isConnected }) => isConnected);
}

export function useTvLayout(): ScreenLayout {
  const { entitlement, layouts } = useRuntime();
  return resolveTvLayout(useStore(layouts), useStore(entitlement, selectTier));
}
