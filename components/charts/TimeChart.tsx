import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/button';
import { Heading, Text } from '@/components/ui/text';
import type { WorkoutChart } from '@/lib/charts/buildWorkoutChart';
import { type CursorReading, readCursor, stepCursor } from '@/lib/charts/cursor';
import { computeTimeTicks } from '@/lib/charts/scales';
import { formatDuration, joinQuantity } from '@/lib/format/quantities';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
import { useRuntime, useSystemState, useUnits } from '@/lib/hooks/useRuntime';
import { usePalette } from '@/lib/theme/usePalette';

import {
  CHARACTER_WIDTH_DP,
  type ChartGeometry,
  computeChartGeometry,
  createValueScale,
  LINE_HEIGHT_DP,
} from './chartGeometry';
import { createScrubGesture } from './createScrubGesture';
import { SeriesPlot, type SeriesPlotProps } from './SeriesPlot';

// At a font scale of 1. The cursor's text has its space reserved, so that no plot moves under the finger.
const VALUE_WIDTH_DP = 80;
const POSITION_WIDTH_DP = 160;
const READING_LINE_HEIGHT_DP = 20;

interface CursorControlsProps {
  cursor: CursorReading | null;
  fontScale: number;
  onStep: (direction: 1 | -1) => void;
}

/** The cursor's position, between the buttons that move it without a drag. */
function CursorControls({ cursor, fontScale, onStep }: CursorControlsProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const lineCount = size && size.width < POSITION_WIDTH_DP * fontScale ? 2 : 1;
  return (
    <View className="-mx-3 -mt-3 flex-row items-center">
      <IconButton
        label="Earlier in the workout"
        icon={ChevronLeft}
        color="mutedForeground"
        onPress={() => onStep(-1)}
      />
      <View
        accessible
        role="group"
        aria-label={cursor?.spoken}
        className="flex-1 justify-center"
        style={{ minHeight: lineCount * READING_LINE_HEIGHT_DP * fontScale }}
        onLayout={handleLayout}
      >
        <Text isTabular className={`text-center text-sm ${cursor ? 'font-semibold' : 'text-muted-foreground'}`}>
          {cursor?.positionText ?? 'Drag across a chart'}
        </Text>
      </View>
      <IconButton label="Later in the workout" icon={ChevronRight} color="mutedForeground" onPress={() => onStep(1)} />
    </View>
  );
}

interface SeriesSectionProps extends SeriesPlotProps {
  cursor: { timerSec: number; value: number | null } | null;
}

function SeriesSection({ series, geometry, pauseTimesSec, cursor }: SeriesSectionProps): ReactElement {
  const { valueAxisWidthDp, fontScale, scaleTime } = geometry;
  const palette = usePalette();
  // A tick label at either end of the range extends this far beyond the plot.
  const labelOverflowDp = (LINE_HEIGHT_DP * fontScale) / 2;
  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Heading variant="strong">{series.name}</Heading>
        <Text variant="caption">{series.caption}</Text>
        <Text
          isTabular
          aria-hidden
          className="grow text-right text-sm font-semibold"
          style={{ width: VALUE_WIDTH_DP * fontScale, height: READING_LINE_HEIGHT_DP * fontScale }}
        >
          {cursor && joinQuantity(series.formatValue(cursor.value))}
        </Text>
      </View>
      <View style={{ marginVertical: labelOverflowDp }}>
        <SeriesPlot series={series} geometry={geometry} pauseTimesSec={pauseTimesSec} />
        {cursor && (
          <View
            className="absolute inset-y-0 w-px bg-foreground"
            style={{ left: valueAxisWidthDp + scaleTime(cursor.timerSec) }}
          >
            {cursor.value !== null && (
              <View
                className="absolute -ml-[6px] -mt-[6px] h-[13px] w-[13px] rounded-full border-2 border-card"
                style={{ top: createValueScale(series)(cursor.value), backgroundColor: palette[series.color] }}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

function TimeAxis({ endSec, geometry }: { endSec: number; geometry: ChartGeometry }): ReactElement {
  const { valueAxisWidthDp, plotWidthDp, fontScale, scaleTime } = geometry;
  const labelWidthDp = formatDuration(endSec).value.length * CHARACTER_WIDTH_DP * fontScale;
  // The last label may shift left by half its width to stay inside the plot.
  const maxIntervalCount = Math.max(1, plotWidthDp / (labelWidthDp * 1.5));
  return (
    <View aria-hidden className="-mt-2" style={{ marginLeft: valueAxisWidthDp, height: LINE_HEIGHT_DP * fontScale }}>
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

/** One plot for each series, stacked above a shared time axis, with one cursor. `chart.series` must not be empty. */
export function TimeChart({ chart }: { chart: WorkoutChart }): ReactElement {
  const { system } = useRuntime().services;
  const units = useUnits();
  const fontScale = useSystemState((state) => state.fontScale);
  const [size, handleLayout] = useMeasuredSize();
  const [cursorSec, setCursorSec] = useState<number | null>(null);
  const widthDp = size?.width ?? 0;
  const geometry = useMemo(() => computeChartGeometry(chart, widthDp, fontScale), [chart, widthDp, fontScale]);
  const gesture = useMemo(() => createScrubGesture((xDp) => setCursorSec(geometry.findTimeAt(xDp))), [geometry]);
  const cursor = cursorSec === null ? null : readCursor(chart, cursorSec, units);

  function handleStep(direction: 1 | -1): void {
    const { timerSec, spoken } = readCursor(chart, stepCursor(chart, cursor?.timerSec ?? null, direction), units);
    setCursorSec(timerSec);
    system.announceMessage(spoken);
  }

  return (
    <View style={{ opacity: size ? 1 : 0 }} onLayout={handleLayout}>
      <CursorControls cursor={cursor} fontScale={fontScale} onStep={handleStep} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} className="gap-2">
          {chart.series.map((series, index) => (
            <SeriesSection
              key={series.field}
              series={series}
              geometry={geometry}
              pauseTimesSec={chart.pauseTimesSec}
              cursor={cursor && { timerSec: cursor.timerSec, value: cursor.values[index] }}
            />
          ))}
          <TimeAxis endSec={chart.points.length} geometry={geometry} />
        </View>
      </GestureDetector>
    </View>
  );
}
