export type Tier = 'free' | 'pro';

export type ProFeature =
  | 'unlimitedStarts'
  | 'customLayouts'
  | 'customTvLayout'
  | 'backgrounds'
  | 'customZones'
  | 'customLapDistance'
  | 'exportAll';

const TIER_FEATURES: Record<Tier, readonly ProFeature[]> = {
  free: [],
  pro: [
    'unlimitedStarts',
    'customLayouts',
    'customTvLayout',
    'backgrounds',
    'customZones',
    'customLapDistance',
    'exportAll',
  ],
};

export function canUseFeature(tier: Tier, feature: ProFeature): boolean {
  return TIER_FEATURES[tier].includes(feature);
}
