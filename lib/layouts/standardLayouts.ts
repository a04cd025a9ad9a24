import type { MetricId } from '@/lib/activity/metrics';

import type { ScreenLayout, Tile, TileSize } from './screenLayout';

function createTiles(size: TileSize, metrics: MetricId[]): Tile[] {
  return metrics.map((metric) => ({ metric, size }));
}

function createLayout(id: string, name: string, largeMetrics: MetricId[], mediumMetrics: MetricId[]): ScreenLayout {
  const tiles = [...createTiles('l', largeMetrics), ...createTiles('m', mediumMetrics)];
  return { id, name, tiles, isDefault: false, forTv: false };
}

/** The first is the default while no custom layout is. */
export const STANDARD_LAYOUTS: readonly ScreenLayout[] = [
  createLayout('standard', 'Standard', ['speed'], ['distance', 'time', 'hr', 'pace', 'incline', 'kcal']),
  createLayout('standard-effort', 'Effort', ['hr'], ['zone', 'time', 'speed', 'incline']),
  createLayout('standard-laps', 'Laps', ['lap', 'pace'], ['distance', 'time', 'speed', 'hr']),
];

export const STANDARD_TV_LAYOUT: ScreenLayout = {
  ...createLayout('standard-tv', 'Standard', ['speed', 'hr'], ['distance', 'time', 'pace', 'incline', 'kcal']),
  forTv: true,
};
