import type { WorkoutChart } from '@/lib/charts/buildWorkoutChart';
import { createScale, type Scale } from '@/lib/charts/scales';
import type { SeriesDefinition, SeriesField } from '@/lib/charts/series';

export const PLOT_HEIGHTS_DP: Record<SeriesField, number> = { hr: 120, speedMps: 88, inclinePct: 52 };
export const POINT_RADIUS_DP = 3;
export const LINE_WIDTH_DP = 1.75;
/** Of caption text at a font scale of 1. */
export const CHARACTER_WIDTH_DP = 8;
export const LINE_HEIGHT_DP = 16;
const LABEL_MARGIN_DP = 4;

export interface ChartGeometry {
  valueAxisWidthDp: number;
  plotWidthDp: number;
  fontScale: number;
  /** Maps timer time to a coordinate in a plot. */
  scaleTime: Scale;
  /** Maps a coordinate in the whole chart to timer time. */
  findTimeAt: (xDp: number) => number;
}

export function computeChartGeometry(chart: WorkoutChart, widthDp: number, fontScale: number): ChartGeometry {
  const { series, points } = chart;
  const labelLength = Math.max(...series.flatMap(({ ticks }) => ticks.map(({ label }) => label.length)));
  const valueAxisWidthDp = labelLength * CHARACTER_WIDTH_DP * fontScale + LABEL_MARGIN_DP;
  const plotWidthDp = Math.max(0, widthDp - valueAxisWidthDp);
  return {
    valueAxisWidthDp,
    plotWidthDp,
    fontScale,
    scaleTime: createScale({ min: 0, max: points.length }, POINT_RADIUS_DP, plotWidthDp - POINT_RADIUS_DP),
    findTimeAt: createScale(
      { min: valueAxisWidthDp + POINT_RADIUS_DP, max: widthDp - POINT_RADIUS_DP },
      0,
      points.length,
    ),
  };
}

/** Inset, so that a line at either end of the range keeps its full width. */
export function createValueScale({ field, range }: Pick<SeriesDefinition, 'field' | 'range'>): Scale {
  return createScale(range, PLOT_HEIGHTS_DP[field] - LINE_WIDTH_DP, LINE_WIDTH_DP);
}
