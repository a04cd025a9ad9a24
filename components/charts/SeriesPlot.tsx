import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import type { ChartSeries } from '@/lib/charts/buildWorkoutChart';
import { buildAreaPath, buildLinePath, removeOverlappingTicks } from '@/lib/charts/scales';
import { usePalette } from '@/lib/theme/usePalette';

import {
  type ChartGeometry,
  createValueScale,
  LINE_HEIGHT_DP,
  LINE_WIDTH_DP,
  PLOT_HEIGHTS_DP,
  POINT_RADIUS_DP,
} from './chartGeometry';

const FILL_OPACITY = 0.24;

export interface SeriesPlotProps {
  series: ChartSeries;
  geometry: ChartGeometry;
  pauseTimesSec: number[];
}

/** Memoised, so that moving the cursor rebuilds no path. */
export const SeriesPlot = memo(function SeriesPlot({ series, geometry, pauseTimesSec }: SeriesPlotProps): ReactElement {
  const { valueAxisWidthDp, plotWidthDp, fontScale, scaleTime } = geometry;
  const { segments, bands } = series;
  const palette = usePalette();
  const lineColor = palette[series.color];
  const scaleValue = createValueScale(series);
  const labelHeightDp = LINE_HEIGHT_DP * fontScale;
  const ticks = removeOverlappingTicks(series.ticks, scaleValue, labelHeightDp);
  return (
    <View accessible role="img" aria-label={`${series.name} chart, ${series.description}`} className="flex-row">
      <View style={{ width: valueAxisWidthDp }}>
        {ticks.map(({ value, label }) => (
          <Text
            key={value}
            variant="caption"
            isTabular
            className="absolute"
            style={{ top: scaleValue(value) - labelHeightDp / 2 }}
          >
            {label}
          </Text>
        ))}
      </View>
      <Svg width={plotWidthDp} height={PLOT_HEIGHTS_DP[series.field]}>
        {bands ? (
          bands.map(({ min, max, color }) => (
            <Rect
              key={color}
              y={scaleValue(max)}
              width={plotWidthDp}
              height={scaleValue(min) - scaleValue(max)}
              fill={palette[color]}
              fillOpacity={FILL_OPACITY}
              stroke={palette.card}
            />
          ))
        ) : (
          <>
            {ticks.map(({ value }) => (
              <Rect key={value} y={scaleValue(value) - 0.5} width={plotWidthDp} height={1} fill={palette.border} />
            ))}
            <Path d={buildAreaPath(segments, scaleTime, scaleValue)} fill={lineColor} fillOpacity={FILL_OPACITY} />
          </>
        )}
        {pauseTimesSec.map((timerSec) => (
          <Line
            key={timerSec}
            x1={scaleTime(timerSec)}
            x2={scaleTime(timerSec)}
            y2="100%"
            stroke={palette.mutedForeground}
            strokeDasharray="3 3"
          />
        ))}
        <Path
          d={buildLinePath(segments, scaleTime, scaleValue)}
          fill="none"
          stroke={lineColor}
          strokeWidth={LINE_WIDTH_DP}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {segments
          .filter((segment) => segment.length === 1)
          .map(([{ t, value }]) => (
            <Circle key={t} cx={scaleTime(t)} cy={scaleValue(value)} r={POINT_RADIUS_DP} fill={lineColor} />
          ))}
      </Svg>
    </View>
  );
});
