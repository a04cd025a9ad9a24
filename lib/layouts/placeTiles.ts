import type { Tile, TileSize } from './screenLayout';
import { computeMinTileWidth, computeTileText, type Size, type TileText } from './tileText';

interface Frame extends Size {
  left: number;
  top: number;
}

export type PlacedTile = Tile & Frame & TileText;

interface TilePlacement {
  /** In the layout's order. */
  tiles: PlacedTile[];
  /** Exceeds the viewport's height when the grid has to scroll. */
  contentHeight: number;
}

interface TextLimits {
  captionFontSize: number;
  minValueFontSize: number;
  minTileWidth: number;
}

interface Arrangement {
  tiles: PlacedTile[];
  /** Higher is better; -Infinity when a tile is too small to read. */
  score: number;
}

const TILE_GAP = 8;
const MAX_FONT_SCALE = 2.5;

type SizeWeights = Record<TileSize, number>;

/** Relative tile areas. A later set applies when the earlier ones leave a tile too small. */
const AREA_WEIGHTS: SizeWeights[] = [
  { s: 1, m: 1.5, l: 4.6 },
  { s: 1, m: 1.3, l: 2.6 },
  { s: 1, m: 1.15, l: 1.5 },
  { s: 1, m: 1, l: 1 },
];
/** Widens the pane of a large tile, whose width limits its value. */
const LARGE_PANE_FACTOR = 1.4;
/** Row heights of a scrolling grid, in multiples of the caption's font size. */
const ROW_HEIGHTS_EM: SizeWeights = { s: 5, m: 5.5, l: 6.5 };
/** How much a tile's font size counts in an arrangement's score. */
const SCORE_WEIGHTS: SizeWeights = { s: 1, m: 1, l: 7 };
// Both favour aligned edges over slightly larger values. A mixed row holds a large tile and a smaller one.
const MIXED_ROW_PENALTY = 5;
const SPLIT_PENALTY = 0.1;

function sumValues<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

function isLarge({ size }: Tile): boolean {
  return size === 'l';
}

function selectBestArrangement(arrangements: Arrangement[]): Arrangement {
  return arrangements.reduce((best, arrangement) => (arrangement.score > best.score + 1e-9 ? arrangement : best));
}

function computeTextLimits({ width, height }: Size, fontScale: number): TextLimits {
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const captionFontSize = Math.max(12, Math.sqrt(width * height) / 32) * textScale;
  // The minimum rises faster than the text scale, so that larger captions do not squeeze the values.
  const minValueFontSize = 18 + 48 * (textScale - 1);
  return { captionFontSize, minValueFontSize, minTileWidth: computeMinTileWidth(minValueFontSize, captionFontSize) };
}

/** Every way to break `tiles` into consecutive rows: 128 for 8 tiles. */
function listRowPartitions(tiles: Tile[]): Tile[][][] {
  if (tiles.length === 0) return [[]];
  return tiles.flatMap((_, index) =>
    listRowPartitions(tiles.slice(index + 1)).map((rows) => [tiles.slice(0, index + 1), ...rows]),
  );
}

/** Divides a length in proportion to `weights`, with a gap between the parts. */
function divideLength(start: number, length: number, weights: number[]): [start: number, length: number][] {
  const lengthPerWeight = (length + TILE_GAP) / sumValues(weights, Number);
  let offset = start;
  return weights.map((weight) => {
    const partStart = offset;
    offset += weight * lengthPerWeight;
    return [partStart, weight * lengthPerWeight - TILE_GAP];
  });
}

function placeRows(
  rows: Tile[][],
  rowWeights: number[],
  widthWeights: SizeWeights,
  pane: Frame,
  limits: TextLimits,
): PlacedTile[] {
  return divideLength(pane.top, pane.height, rowWeights).flatMap(([top, height], rowIndex) => {
    const row = rows[rowIndex];
    const tileWeights = row.map(({ size }) => widthWeights[size]);
    return divideLength(pane.left, pane.width, tileWeights).map(([left, width], index) => {
      const tile = { ...row[index], left, top, width, height };
      return { ...tile, ...computeTileText(tile, limits.captionFontSize) };
    });
  });
}

/** Chooses the row breaks that give the largest values. */
function arrangePane(tiles: Tile[], weights: SizeWeights, pane: Frame, limits: TextLimits): Arrangement {
  const scoreTile = ({ size, width, valueFontSize }: PlacedTile): number =>
    width >= limits.minTileWidth && valueFontSize >= limits.minValueFontSize
      ? SCORE_WEIGHTS[size] * Math.log(valueFontSize)
      : -Infinity;
  return selectBestArrangement(
    listRowPartitions(tiles).map((rows) => {
      const rowWeights = rows.map((row) => sumValues(row, ({ size }) => weights[size]));
      const placedTiles = placeRows(rows, rowWeights, weights, pane, limits);
      const mixedRowCount = rows.filter((row) => row.some(isLarge) && !row.every(isLarge)).length;
      return { tiles: placedTiles, score: sumValues(placedTiles, scoreTile) - mixedRowCount * MIXED_ROW_PENALTY };
    }),
  );
}

/** Fills the viewport with one pane of rows or, in landscape, with two panes that meet at a large tile's edge. */
function arrangeViewport(tiles: Tile[], weights: SizeWeights, viewport: Frame, limits: TextLimits): Arrangement {
  const arrangements = [arrangePane(tiles, weights, viewport, limits)];
  for (let splitIndex = 1; viewport.width > viewport.height && splitIndex < tiles.length; splitIndex += 1) {
    if (isLarge(tiles[splitIndex - 1]) === isLarge(tiles[splitIndex])) continue;
    const groups = [tiles.slice(0, splitIndex), tiles.slice(splitIndex)];
    const groupWeights = groups.map((group) =>
      sumValues(group, (tile) => weights[tile.size] * (isLarge(tile) ? LARGE_PANE_FACTOR : 1)),
    );
    const [first, second] = divideLength(0, viewport.width, groupWeights).map(([left, width], index) =>
      arrangePane(groups[index], weights, { ...viewport, left, width }, limits),
    );
    arrangements.push({ tiles: [...first.tiles, ...second.tiles], score: first.score + second.score - SPLIT_PENALTY });
  }
  return selectBestArrangement(arrangements);
}

/** Uses as many columns as the text allows. A large tile has a row to itself, if the viewport shows two such rows. */
function placeScrollingRows(tiles: Tile[], viewport: Frame, limits: TextLimits): TilePlacement {
  const columnCount = Math.floor((viewport.width + TILE_GAP) / (limits.minTileWidth + TILE_GAP));
  const isShort = viewport.height < 2 * ROW_HEIGHTS_EM.l * limits.captionFontSize;
  const rows: Tile[][] = [];
  for (const tile of tiles) {
    const row = rows.at(-1);
    if (row && row.length < columnCount && (isShort || ![...row, tile].some(isLarge))) row.push(tile);
    else rows.push([tile]);
  }
  const rowHeights = rows.map(
    (row) => Math.max(...row.map(({ size }) => ROW_HEIGHTS_EM[size])) * limits.captionFontSize + TILE_GAP,
  );
  const height = Math.max(viewport.height, sumValues(rowHeights, Number) - TILE_GAP);
  return {
    tiles: placeRows(rows, rowHeights, { s: 1, m: 1, l: 1 }, { ...viewport, height }, limits),
    contentHeight: height,
  };
}

/** Fills `size` with `tiles`, in order. The grid scrolls only when no arrangement is readable at `fontScale`. */
export function placeTiles(tiles: Tile[], size: Size, fontScale: number): TilePlacement {
  const viewport = { left: 0, top: 0, ...size };
  const limits = computeTextLimits(size, fontScale);
  for (const weights of AREA_WEIGHTS) {
    const arrangement = arrangeViewport(tiles, weights, viewport, limits);
    if (arrangement.score > -Infinity) return { tiles: arrangement.tiles, contentHeight: size.height };
  }
  return placeScrollingRows(tiles, viewport, limits);
}
