import { METRIC_IDS, type MetricId } from '@/lib/activity/metrics';
import type { LayoutState } from '@/stores/layoutStore';

import {
  MAX_CUSTOM_LAYOUT_COUNT,
  MAX_NAME_LENGTH,
  type ScreenLayout,
  screenLayoutSchema,
  type Tile,
} from './screenLayout';
import { STANDARD_LAYOUTS, STANDARD_TV_LAYOUT } from './standardLayouts';

type LayoutErrors = Partial<Record<keyof ScreenLayout, string>>;

export function canAddLayout({ customLayouts }: LayoutState): boolean {
  return customLayouts.length < MAX_CUSTOM_LAYOUT_COUNT;
}

/** The runner's first layout becomes the default, so that their next workout shows it. */
export function createDraftLayout({ customLayouts }: LayoutState, id: string): ScreenLayout {
  const tiles = STANDARD_LAYOUTS[0].tiles.slice(0, 3);
  return { id, name: '', tiles, isDefault: customLayouts.length === 0, forTv: false };
}

export function createDraftTvLayout({ customTvLayout }: LayoutState, id: string): ScreenLayout {
  return customTvLayout ?? { ...STANDARD_TV_LAYOUT, id, name: 'Custom' };
}

export function findNameConflict({ customLayouts }: LayoutState, layout: ScreenLayout): ScreenLayout | undefined {
  return [...customLayouts, ...STANDARD_LAYOUTS].find(
    ({ id, name }) => id !== layout.id && name.toLowerCase() === layout.name.toLowerCase(),
  );
}

/** Numbers the name of `layout` if another layout has it. */
export function deduplicateLayoutName(state: LayoutState, layout: ScreenLayout): ScreenLayout {
  let candidate = layout;
  for (let ordinal = 2; findNameConflict(state, candidate); ordinal += 1) {
    const suffix = ` ${ordinal}`;
    // The cut may fall inside a surrogate pair.
    const prefix = layout.name.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/ ?[\ud800-\udbff]?$/, '');
    candidate = { ...layout, name: prefix + suffix };
  }
  return candidate;
}

/** `layout` is the normalized draft, or null when `errors` has a message for any field. */
export function validateLayout(
  draft: ScreenLayout,
  state: LayoutState,
): { layout: ScreenLayout | null; errors: LayoutErrors } {
  const { data: layout, error } = screenLayoutSchema.safeParse(draft);
  if (error)
    return { layout: null, errors: Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message])) };
  const duplicate = findNameConflict(state, layout);
  if (duplicate && !layout.forTv)
    return { layout: null, errors: { name: `You already have a screen called ${duplicate.name}` } };
  return { layout, errors: {} };
}

/** Saving the TV layout also puts it on the TV. */
export function upsertLayout(state: LayoutState, layout: ScreenLayout): Partial<LayoutState> {
  if (layout.forTv) return { customTvLayout: layout, isCustomTvLayoutEnabled: true };
  const { customLayouts } = state;
  if (customLayouts.some(({ id }) => id === layout.id))
    return { customLayouts: customLayouts.map((stored) => (stored.id === layout.id ? layout : stored)) };
  if (!canAddLayout(state)) throw new RangeError(`customLayouts holds at most ${MAX_CUSTOM_LAYOUT_COUNT} layouts`);
  return { customLayouts: [...customLayouts, layout] };
}

export function deleteLayout({ customLayouts }: LayoutState, layoutId: string): Partial<LayoutState> {
  return { customLayouts: customLayouts.filter(({ id }) => id !== layoutId) };
}

export function setDefaultLayout({ customLayouts }: LayoutState, layoutId: string): Partial<LayoutState> {
  return { customLayouts: customLayouts.map((layout) => ({ ...layout, isDefault: layout.id === layoutId })) };
}

export function moveLayout({ customLayouts }: LayoutState, layoutId: string, offset: 1 | -1): Partial<LayoutState> {
  const index = customLayouts.findIndex(({ id }) => id === layoutId);
  return { customLayouts: moveItem(customLayouts, index, offset) };
}

/** Swaps the item at `index` with its neighbour, if it has one on that side. */
export function moveItem<Item>(items: Item[], index: number, offset: 1 | -1): Item[] {
  if (!(index in items && index + offset in items)) return items;
  const movedItems = [...items];
  [movedItems[index], movedItems[index + offset]] = [items[index + offset], items[index]];
  return movedItems;
}

/** Adds the first metric that no tile shows. There is one more metric than a layout has tiles. */
export function appendTile(tiles: Tile[]): Tile[] {
  const [metric] = METRIC_IDS.filter((metricId) => !tiles.some((tile) => tile.metric === metricId));
  return [...tiles, { metric, size: 'm' }];
}

/** A tile that already shows `metric` takes the replaced metric, so that none appears twice. */
export function setTileMetric(tiles: Tile[], tileIndex: number, metric: MetricId): Tile[] {
  return tiles.map((tile, index) => {
    if (index === tileIndex) return { ...tile, metric };
    return tile.metric === metric ? { ...tile, metric: tiles[tileIndex].metric } : tile;
  });
}
