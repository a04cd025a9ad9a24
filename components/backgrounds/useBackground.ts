import { useStore } from 'zustand';

import { resolveSettings } from '@/lib/billing/resolveSettings';
import { useRuntime, useSettings } from '@/lib/hooks/useRuntime';
import { type Background, findBackground } from '@/lib/theme/backgrounds';
import { selectTier } from '@/stores/entitlementStore';

/** The background that applies on the current tier. */
export function useBackground(): Background | undefined {
  const tier = useStore(useRuntime().entitlement, selectTier);
  return useSettings((settings) => findBackground(resolveSettings(settings, tier).backgroundAnim));
}
