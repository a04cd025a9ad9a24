import { canUseFeature, type Tier } from '@/lib/billing/tier';
import type { LayoutState } from '@/stores/layoutStore';

import type { ScreenLayout } from './screenLayout';
import { STANDARD_LAYOUTS, STANDARD_TV_LAYOUT } from './standardLayouts';

/** The layouts that Activity shows on `tier`: the default, then the custom ones, then the standard ones. */
export function resolveLayouts({ customLayouts }: LayoutState, tier: Tier): ScreenLayout[] {
  const layouts = [...(canUseFeature(tier, 'customLayouts') ? customLayouts : []), ...STANDARD_LAYOUTS];
  const defaultLayout = layouts.find(({ isDefault }) => isDefault) ?? STANDARD_LAYOUTS[0];
  return [defaultLayout, ...layouts.filter((layout) => layout !== defaultLayout)];
}

export function resolveTvLayout({ customTvLayout, isCustomTvLayoutEnabled }: LayoutState, tier: Tier): ScreenLayout {
  const isCustom = customTvLayout !== null && isCustomTvLayoutEnabled && canUseFeature(tier, 'customTvLayout');
  return isCustom ? customTvLayout : STANDARD_TV_LAYOUT;
}
