export type Tier = 'free' | 'pro';

const PRO_FEATURES = [
  'unlimitedStarts',
  'customLayouts',
  'customTvLayout',
  'backgrounds',
  'customZones',
  'customLapDistance',
  'exportAll',
] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

const TIER_FEATURES: Record<Tier, readonly ProFeature[]> = { free: [], pro: PRO_FEATURES };

export function canUseFeature(tier: Tier, feature: ProFeature): boolean {
  return TIER_FEATURES[tier].includes(feature);
}
