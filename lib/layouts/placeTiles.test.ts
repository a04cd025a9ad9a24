import fc from 'fast-check';

import { METRIC_IDS } from '@/lib/activity/metrics';

import { type PlacedTile, placeTiles } from './placeTiles';
import { screenLayoutSchema, type TileSize } from './screenLayout';
import { STANDARD_LAYOUTS, STANDARD_TV_LAYOUT } from './standardLayouts';
import { CAPTION_LINE_HEIGHT_EM, fitValueFontSize, VALUE_LINE_HEIGHT_EM } from './tileText';

const EPSILON = 1e-6;
const PROPERTY_OPTIONS = { seed: 20270105, numRuns: 150 };
/** The grid's viewport on a 320 dp phone, a 390 dp phone and a tablet in both orientations, and on a TV. */
const VIEWPORTS = [
  { width: 288, height: 278 },
  { width: 397, height: 230 },
  { width: 358, height: 520 },
  { width: 586, height: 280 },
  { width: 788, height: 900 },
  { width: 1016, height: 690 },
  { width: 864, height: 380 },
];

const tilesArbitrary = fc.uniqueArray(
  fc.record({ metric: fc.constantFrom(...METRIC_IDS), size: fc.constantFrom<TileSize>('s', 'm', 'l') }),
  { minLength: 2, maxLength: 8, selector: ({ metric }) => metric },
);

function areOverlapping(first: PlacedTile, second: PlacedTile) {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

function isTextInside({ height, captionFontSize, valueFontSize, isUnitInline }: PlacedTile) {
  const captionsHeight = (isUnitInline ? 1 : 2) * captionFontSize * CAPTION_LINE_HEIGHT_EM;
  return captionsHeight + valueFontSize * VALUE_LINE_HEIGHT_EM <= height;
}

function countTilesByRow(tiles: PlacedTile[]) {
  const rowTops = [...new Set(tiles.map(({ top }) => top))];
  return rowTops.map((rowTop) => tiles.filter(({ top }) => top === rowTop).length);
}

test.each(VIEWPORTS)('places every valid layout in $width x $height with no overlap or overflow', (viewport) => {
  fc.assert(
    fc.property(tilesArbitrary, fc.constantFrom(0.85, 1, 1, 1.3, 2, 3.1), (layoutTiles, fontScale) => {
      screenLayoutSchema.parse({ ...STANDARD_LAYOUTS[0], tiles: layoutTiles });
      const { tiles, contentHeight } = placeTiles(layoutTiles, viewport, fontScale);
      const isInside = ({ left, top, width, height }: PlacedTile) =>
        left >= 0 && top >= 0 && left + width <= viewport.width + EPSILON && top + height <= contentHeight + EPSILON;

      expect(tiles).toMatchObject(layoutTiles);
      expect(tiles.filter((tile) => !isInside(tile) || !isTextInside(tile) || tile.valueFontSize < 18)).toEqual([]);
      expect(tiles.filter((tile) => tiles.some((other) => other !== tile && areOverlapping(tile, other)))).toEqual([]);
      if (fontScale <= 1) expect(contentHeight).toBe(viewport.height);
    }),
    PROPERTY_OPTIONS,
  );
});

test('puts the large tile above two columns in portrait', () => {
  const { tiles } = placeTiles(STANDARD_LAYOUTS[0].tiles, { width: 358, height: 520 }, 1);
  expect(countTilesByRow(tiles)).toEqual([1, 2, 2, 2]);
  expect(tiles[0].valueFontSize).toBeGreaterThanOrEqual(72);
  expect(tiles[1].valueFontSize).toBeGreaterThanOrEqual(36);
});

test.each([586, 680])('puts the large tile beside the others in a landscape grid of %d dp', (width) => {
  const { tiles } = placeTiles(STANDARD_LAYOUTS[0].tiles, { width, height: 280 }, 1);
  expect(tiles[0].height).toBeCloseTo(280);
  expect(tiles[0].valueFontSize).toBeGreaterThan(1.4 * tiles[1].valueFontSize);
});

test('puts two large tiles above five on a TV', () => {
  expect(countTilesByRow(placeTiles(STANDARD_TV_LAYOUT.tiles, { width: 864, height: 380 }, 1).tiles)).toEqual([2, 5]);
});

test('drops to one scrolling column with larger values at 200% text', () => {
  const { tiles, contentHeight } = placeTiles(STANDARD_LAYOUTS[0].tiles, { width: 288, height: 260 }, 2);
  expect(countTilesByRow(tiles)).toEqual(Array(7).fill(1));
  expect(contentHeight).toBeGreaterThan(260);
  expect(tiles[1].valueFontSize).toBeGreaterThan(60);
});

test('keeps one font size for the usual values, and reduces it for a value that would clip', () => {
  const { width, valueFontSize } = placeTiles(STANDARD_LAYOUTS[0].tiles, { width: 358, height: 520 }, 1).tiles[1];
  for (const value of ['—', '9.9', '59:59', '42.20', '1200'])
    expect(fitValueFontSize(value, width, valueFontSize)).toBe(valueFontSize);
  expect(fitValueFontSize('10:00:00', width, valueFontSize)).toBeLessThan(valueFontSize);
});

test('puts a second tile beside a large one when a scrolling viewport shows only one row', () => {
  const [first, second] = placeTiles(STANDARD_LAYOUTS[0].tiles, { width: 608, height: 220 }, 2).tiles;
  expect([first.top, second.top]).toEqual([0, 0]);
});
