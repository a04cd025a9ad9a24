import { METRIC_IDS } from '@/lib/activity/metrics';
import { createLayoutStore, type LayoutState } from '@/stores/layoutStore';

import { deleteLayout, moveLayout, setDefaultLayout, setTileMetric, upsertLayout, validateLayout } from './editLayouts';
import { resolveLayouts, resolveTvLayout } from './resolveLayouts';
import type { ScreenLayout } from './screenLayout';
import { STANDARD_LAYOUTS, STANDARD_TV_LAYOUT } from './standardLayouts';

const ALL_TILES = METRIC_IDS.map((metric) => ({ metric, size: 'm' as const }));

function createLayout(id: string, overrides: Partial<ScreenLayout> = {}): ScreenLayout {
  return { id, name: id, tiles: ALL_TILES.slice(0, 2), isDefault: false, forTv: false, ...overrides };
}

function createState(update: Partial<LayoutState> = {}): LayoutState {
  const customLayouts = [createLayout('Hills'), createLayout('Tempo', { isDefault: true })];
  return { customLayouts, customTvLayout: null, isCustomTvLayoutEnabled: false, ...update };
}

function listProNames(update: Partial<LayoutState>) {
  return resolveLayouts(createState(update), 'pro').map(({ name }) => name);
}

test('covers all nine metrics in the standard layouts', () => {
  const metrics = STANDARD_LAYOUTS.flatMap(({ tiles }) => tiles.map(({ metric }) => metric));
  expect(new Set(metrics)).toEqual(new Set(METRIC_IDS));
});

test('gives Pro its default first, and the free tier only the standard layouts', () => {
  expect(listProNames({})).toEqual(['Tempo', 'Hills', 'Standard', 'Effort', 'Laps']);
  expect(resolveLayouts(createState(), 'free')).toEqual(STANDARD_LAYOUTS);
});

test('returns the default to Standard when the runner chooses it or deletes their default', () => {
  expect(listProNames(setDefaultLayout(createState(), 'standard'))[0]).toBe('Standard');
  expect(listProNames(deleteLayout(createState(), 'Tempo'))).toEqual(['Standard', 'Hills', 'Effort', 'Laps']);
});

test('moves a layout, and never past an end', () => {
  expect(moveLayout(createState(), 'Hills', 1).customLayouts).toMatchObject([{ id: 'Tempo' }, { id: 'Hills' }]);
  expect(moveLayout(createState(), 'Hills', -1).customLayouts).toEqual(createState().customLayouts);
});

test('shows a saved TV layout only while it is enabled and the tier is Pro', () => {
  const tvLayout = createLayout('Custom', { forTv: true });
  const state = createState(upsertLayout(createState(), tvLayout));
  expect(state.customLayouts).toHaveLength(2);
  expect(resolveTvLayout(state, 'pro')).toBe(tvLayout);
  expect(resolveTvLayout(state, 'free')).toBe(STANDARD_TV_LAYOUT);
  expect(resolveTvLayout({ ...state, isCustomTvLayoutEnabled: false }, 'pro')).toBe(STANDARD_TV_LAYOUT);
});

test('rejects a sixth layout but updates one of five', () => {
  const state = createState({ customLayouts: [...'abcde'].map((id) => createLayout(id)) });
  expect(() => upsertLayout(state, createLayout('f'))).toThrow(RangeError);
  expect(upsertLayout(state, createLayout('c', { name: 'Renamed' })).customLayouts?.[2].name).toBe('Renamed');
});

test.each([
  [{ name: '  ' }, { name: 'Give this screen a name' }],
  [{ name: 'x'.repeat(25) }, { name: 'Use 24 characters or fewer' }],
  [{ name: ' HILLS ' }, { name: 'You already have a screen called Hills' }],
  [{ name: 'standard' }, { name: 'You already have a screen called Standard' }],
  [{ tiles: ALL_TILES.slice(0, 1) }, { tiles: 'A screen needs at least 2 tiles' }],
  [{ tiles: ALL_TILES }, { tiles: 'A screen holds up to 8 tiles' }],
  [{ tiles: [ALL_TILES[0], ALL_TILES[0]] }, { tiles: 'Use each metric only once' }],
])('rejects invalid draft %#', (overrides, errors) => {
  expect(validateLayout(createLayout('New', overrides), createState())).toEqual({ layout: null, errors });
});

test('normalizes whitespace in a name', () => {
  expect(validateLayout(createLayout('New', { name: ' Long \n run ' }), createState()).layout?.name).toBe('Long run');
});

test('swaps metrics when the chosen one is on another tile', () => {
  expect(setTileMetric(ALL_TILES.slice(0, 2), 0, 'pace')).toMatchObject([{ metric: 'pace' }, { metric: 'speed' }]);
});

test('loads the valid stored layouts around an invalid one', async () => {
  const [first, second] = createState().customLayouts;
  const stored = { customLayouts: [first, { ...first, tiles: [{ metric: 'cadence' }] }, second], customTvLayout: 7 };
  const store = createLayoutStore({ getItem: async () => JSON.stringify(stored), setItem: async () => undefined });
  await store.loadState();
  expect(store.getState()).toEqual(createState());
});
