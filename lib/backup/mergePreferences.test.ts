import { validateLayout } from '@/lib/layouts/editLayouts';
import { STANDARD_LAYOUTS } from '@/lib/layouts/standardLayouts';

import { mergeLayouts, mergeSettings } from './mergePreferences';

const OTHER_TILES = STANDARD_LAYOUTS[1].tiles;

const createLayout = (id, fields) => ({ ...STANDARD_LAYOUTS[0], id, name: id, ...fields });
const createState = (customLayouts, customTvLayout = null) => ({
  customLayouts,
  customTvLayout,
  isCustomTvLayoutEnabled: false,
});

test('keeps a non-default setting that predates chosenKeys, and one that the backup lacks', () => {
  const defaults = { units: 'km', maxHr: 190, lapDistanceM: 1000, chosenKeys: [] };
  expect(mergeSettings({ ...defaults, maxHr: 175 }, defaults, { units: 'mi', maxHr: 200 })).toStrictEqual({
    update: { units: 'mi' },
    addedCount: 1,
    skippedCount: 1,
  });
});

test('adds layouts up to five, and keeps the local edits, default and TV layout', () => {
  const local = createState(
    ['a', 'b', 'c', 'd'].map((id) => createLayout(id)),
    createLayout('local-tv'),
  );
  const backup = createState(
    [createLayout('a', { tiles: OTHER_TILES }), createLayout('e', { isDefault: true }), createLayout('f')],
    createLayout('backup-tv'),
  );
  expect(mergeLayouts(local, { ...backup, isCustomTvLayoutEnabled: true })).toEqual({
    update: { ...local, customLayouts: [...local.customLayouts, createLayout('e')] },
    addedCount: 1,
    skippedCount: 2,
  });
});

test('does not add a layout that was rebuilt with the same name and tiles', () => {
  expect(mergeLayouts(createState([createLayout('a')]), createState([createLayout('A')])).addedCount).toBe(0);
});

test.each([
  ['Hills', 'Hills 2'],
  ['x'.repeat(24), `${'x'.repeat(22)} 2`],
  [`${'x'.repeat(20)} 🏃`, `${'x'.repeat(20)} 2`],
])('numbers the conflicting name %j, once', (name, expectedName) => {
  const backup = createState([createLayout('b', { name, tiles: OTHER_TILES })]);
  const { update } = mergeLayouts(createState([createLayout('a', { name: name.toUpperCase() })]), backup);
  expect(validateLayout(update.customLayouts[1], update).layout.name).toBe(expectedName);
  expect(mergeLayouts(update, backup)).toEqual({ update, addedCount: 0, skippedCount: 0 });
});
