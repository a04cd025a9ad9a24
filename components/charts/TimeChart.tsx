import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import type { ChartSeries, WorkoutChart } from '@/lib/charts/buildWorkoutChart';
import { buildLinePath, computeTimeTicks, createScale, removeOverlappingTicks, type Scale } from '@/lib/charts/scales';
import { formatDuration } from '@/lib/format/quantities';
import { useSystemState } from '@/lib/hooks/useRuntime';
import { usePalette } from '@/lib/theme/usePalette';

const PLOT_HEIGHT_DP = 156;
const LINE_WIDTH_DP = 1.75;
const POINT_RADIUS_DP = 3;
const LABEL_MARGIN_DP = 6;
const BAND_OPACITY = 0.24;
/** Of caption text at a font scale of 1. */
const CHARACTER_WIDTH_DP = 8;
const LINE_HEIGHT_DP = 16;

interface ChartGeometry {
  valueAxisWidthDp: number;
  plotWidthDp: number;
  fontScale: number;
  scaleTime: Scale;
}

function SeriesPlot({ series, geometry }: { series: ChartSeries; geometry: ChartGeometry }): ReactElement {
  const { valueAxisWidthDp, plotWidthDp, fontScale, scaleTime } = geometry;
  const palette = usePalette();
  const scaleValue = createScale(series.range, PLOT_HEIGHT_DP, 0);
  const labelHeightDp = LINE_HEIGHT_DP * fontScale;
  return (
    <View accessible role="img" aria-label={`${series.name} chart, ${series.description}`} className="flex-row">
      <View style={{ width: valueAxisWidthDp }}>
        {removeOverlappingTicks(series.ticks, scaleValue, labelHeightDp).map(({ value, label }) => (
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
      <Svg width={plotWidthDp} height={PLOT_HEIGHT_DP}>
        {series.bands.map(({ min, max, color }) => (
          <Rect
            key={color}
            y={scaleValue(max)}
            width={plotWidthDp}
            height={scaleValue(min) - scaleValue(max)}
            fill={palette[color]}
            fillOpacity={BAND_OPACITY}
            stroke={palette.card}
          />
        ))}
        <Path
          d={buildLinePath(series.segments, scaleTime, scaleValue)}
          fill="none"
          stroke={palette.foreground}
          strokeWidth={LINE_WIDTH_DP}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {series.segments
          .filter((segment) => segment.length === 1)
          .map(([{ t, value }]) => (
            <Circle key={t} cx={scaleTime(t)} cy={scaleValue(value)} r={POINT_RADIUS_DP} fill={palette.foreground} />
          ))}
      </Svg>
    </View>
  );
}

function TimeAxis({ endSec, geometry }: { endSec: number; geometry: ChartGeometry }): ReactElement {
  const { valueAxisWidthDp, plotWidthDp, fontScale, scaleTime } = geometry;
  const labelWidthDp = formatDuration(endSec).value.length * CHARACTER_WIDTH_DP * fontScale;
  // The last label may shift left by half its width to stay inside the plot.
  const maxIntervalCount = Math.max(1, plotWidthDp / (labelWidthDp * 1.5));
  return (
    <View aria-hidden style={{ marginLeft: valueAxisWidthDp, height: LINE_HEIGHT_DP * fontScale }}>
      {computeTimeTicks(endSec, maxIntervalCount).map(({ value, label }) => (
        <Text
          key={value}
          variant="caption"
          isTabular
          className="absolute text-center"
          style={{
            width: labelWidthDp,
            left: Math.min(scaleTime(value) - labelWidthDp / 2, plotWidthDp - labelWidthDp),
          }}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

/** One plot for each series, stacked above a shared time axis. */
export function TimeChart({ chart: { series, endSec } }: { chart: WorkoutChart }): ReactElement {
  const [widthDp, setWidthDp] = useState(0);
  const fontScale = useSystemState((state) => state.fontScale);
  const labelLength = Math.max(0, ...series.flatMap(({ ticks }) => ticks.map(({ label }) => label.length)));
  const valueAxisWidthDp = labelLength * CHARACTER_WIDTH_DP * fontScale + LABEL_MARGIN_DP;
  const plotWidthDp = Math.max(0, widthDp - valueAxisWidthDp);
  const scaleTime = createScale({ min: 0, max: endSec }, POINT_RADIUS_DP, plotWidthDp - POINT_RADIUS_DP);
  const geometry = { valueAxisWidthDp, plotWidthDp, fontScale, scaleTime };
  return (
    <View
      className="gap-1"
      style={{ opacity: widthDp > 0 ? 1 : 0 }}
      onLayout={({ nativeEvent }) => setWidthDp(nativeEvent.layout.width)}
    >
      {series.map((item) => (
        <SeriesPlot key={item.name} series={item} geometry={geometry} />
      ))}
      <TimeAxis endSec={endSec} geometry={geometry} />
    </View>
  );
}
