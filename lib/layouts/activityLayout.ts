import type { Units } from '@/lib/format/units';

import type { Size } from './tileText';

/** The screen width that the text around the grid needs is `fixedDp + scaledDp * textScale`. */
const REQUIRED_WIDTHS = { portrait: { fixedDp: 0, scaledDp: 195 }, landscape: { fixedDp: 276, scaledDp: 284 } };
const CONTROL_COLUMN_WIDTH = { fixedDp: 68, scaledDp: 72 };
/** The width that fits the lap line and the last splits in one row. Miles add the last mile. */
const LAP_ROW_WIDTHS_DP = { km: 385, mi: 440 };
const HEADER_BUTTONS_WIDTH_DP = 200;
/** In landscape the title shares the header with the zone band. */
const LANDSCAPE_TITLE_FRACTION = 0.19;
const TITLE_CHARACTER_WIDTH_EM = 0.56;
const MIN_TITLE_FONT_SIZE = 12;

interface ActivityLayout {
  isLandscape: boolean;
  /** The scale of the text around the grid: `fontScale`, as far as the width allows. */
  textScale: number;
  controlsWidth: number;
  maxTitleWidth: number;
  isLapRow: boolean;
}

export function computeActivityLayout({ width, height }: Size, fontScale: number, units: Units): ActivityLayout {
  const isLandscape = width > height;
  const { fixedDp, scaledDp } = REQUIRED_WIDTHS[isLandscape ? 'landscape' : 'portrait'];
  // The second term applies to a split-screen window that is too narrow for a scale of 1.
  const textScale = Math.min(fontScale, Math.max((width - fixedDp) / scaledDp, width / (fixedDp + scaledDp)));
  const controlsWidth = isLandscape ? CONTROL_COLUMN_WIDTH.fixedDp + CONTROL_COLUMN_WIDTH.scaledDp * textScale : width;
  const contentWidth = isLandscape ? width - controlsWidth : width;
  return {
    isLandscape,
    textScale,
    controlsWidth,
    maxTitleWidth: isLandscape ? contentWidth * LANDSCAPE_TITLE_FRACTION : width - HEADER_BUTTONS_WIDTH_DP,
    isLapRow: contentWidth >= LAP_ROW_WIDTHS_DP[units] * textScale,
  };
}

/** Reduces `fontSize` until `title` fits `maxWidth` in two lines. */
export function fitTitleFontSize(title: string, maxWidth: number, fontSize: number): number {
  const words = title.split(' ');
  const longerLineLengths = words.map((_, index) => {
    const firstLineLength = words.slice(0, index + 1).join(' ').length;
    return Math.max(firstLineLength, title.length - firstLineLength - 1);
  });
  const fittingFontSize = maxWidth / (Math.min(...longerLineLengths) * TITLE_CHARACTER_WIDTH_EM);
  return Math.min(fontSize, Math.max(MIN_TITLE_FONT_SIZE, fittingFontSize));
}
