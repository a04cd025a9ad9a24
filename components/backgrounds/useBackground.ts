import { resolveSettings } from '@/lib/billing/resolveSettings';
import { useSettings, useTier } from '@/lib/hooks/useRuntime';
import { type Background, findBackground } from '@/lib/theme/backgrounds';

/** The background that applies on the current tier. */
export function useBackground(): Background | undefined {
  const tier = useTier();
  return useSettings((settings) => findBackground(resolveSettings(settings, tier).backgroundAnim));
}
