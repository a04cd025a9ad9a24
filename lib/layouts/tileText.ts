import type { MetricId } from '@/lib/activity/metrics';

import type { Tile } from './screenLayout';

export interface Size {
  width: number;
  height: number;
}

export const CAPTION_LINE_HEIGHT_EM = 1.25;
export const VALUE_LINE_HEIGHT_EM = 1.15;

// Upper bounds of the bold tabular glyph widths in San Francisco and Roboto.
const DIGIT_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.32;
// The widths of the longest captions, "Heart rate" and "Heart rate · bpm".
const LABEL_WIDTH_EM = 5.5;
const INLINE_CAPTION_WIDTH_EM = 9;

/** Tiles are sized for this value, so that tiles of one size share a font size that the usual values never change. */
const REFERENCE_WIDTH_EM = estimateValueWidthEm('00:00');
/** A large tile of one of these metrics is sized for a shorter value. */
const SHORT_METRICS: MetricId[] = ['speed', 'incline', 'hr', 'zone'];
const SHORT_REFERENCE_WIDTH_EM = estimateValueWidthEm('00.0');
const REFERENCE_WIDTH_FRACTION = 0.82;
const MAX_WIDTH_FRACTION = 0.94;
const MAX_HEIGHT_FRACTION = 0.54;
const VERTICAL_PADDING = 8;
const MIN_STACKED_HEIGHT_EM = 7;

export function estimateValueWidthEm(value: string): number {
  return [...value].reduce(
    (widthEm, glyph) => widthEm + (':.'.includes(glyph) ? SEPARATOR_WIDTH_EM : DIGIT_WIDTH_EM),
    0,
  );
}

export function computeMinTileWidth(valueFontSize: number, captionFontSize: number): number {
  const valueWidth = (valueFontSize * REFERENCE_WIDTH_EM) / REFERENCE_WIDTH_FRACTION;
  return Math.max(valueWidth, captionFontSize * LABEL_WIDTH_EM);
}

export interface TileText {
  captionFontSize: number;
  valueFontSize: number;
  /** A short, wide tile puts the unit beside the label, which leaves more height for the value. */
  isUnitInline: boolean;
}

export function computeTileText({ metric, size, width, height }: Tile & Size, captionFontSize: number): TileText {
  const isUnitInline =
    height < captionFontSize * MIN_STACKED_HEIGHT_EM && width >= captionFontSize * INLINE_CAPTION_WIDTH_EM;
  const captionsHeight = (isUnitInline ? 1 : 2) * captionFontSize * CAPTION_LINE_HEIGHT_EM;
  const valueWidthEm = size === 'l' && SHORT_METRICS.includes(metric) ? SHORT_REFERENCE_WIDTH_EM : REFERENCE_WIDTH_EM;
  const valueFontSize = Math.min(
    (width * REFERENCE_WIDTH_FRACTION) / valueWidthEm,
    (height - captionsHeight - VERTICAL_PADDING) / VALUE_LINE_HEIGHT_EM,
    height * MAX_HEIGHT_FRACTION,
  );
  return { captionFontSize, valueFontSize, isUnitInline };
}

/** Reduces `valueFontSize` only for a value that would clip, such as 10:00:00. */
export function fitValueFontSize(value: string, tileWidth: number, valueFontSize: number): number {
  return Math.min(valueFontSize, (tileWidth * MAX_WIDTH_FRACTION) / estimateValueWidthEm(value));
}
