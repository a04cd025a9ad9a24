import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AnimatedBackground } from '@/components/backgrounds/AnimatedBackground';
import { LapLine, LastSplits } from '@/components/tiles/LapLine';
import { ZoneBand } from '@/components/tiles/ZoneBand';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
import { useSystemState, useUnits } from '@/lib/hooks/useRuntime';
import type { Size } from '@/lib/layouts/tileText';
import { mergeClasses } from '@/lib/theme/mergeClasses';

import { ActivityHeader } from './ActivityHeader';
import { LayoutPager } from './LayoutPager';
import { StatusStrip } from './StatusStrip';
import { useLayoutSelection } from './useLayoutSelection';
import { WorkoutControls } from './WorkoutControls';

// The screen width that the text around the grid needs at a text scale of 1.
const PORTRAIT_TEXT_WIDTH_DP = 220;
const LANDSCAPE_TEXT_WIDTH_DP = 540;
/** The width that fits the lap line and the last splits in one row. Miles add the last mile. */
const LAP_ROW_WIDTHS_DP = { km: 320, mi: 440 };
/** Reserves the line of the last splits, so that the first lap does not move the tiles. */
const STACKED_LAP_HEIGHT_DP = 37;

function WorkoutDashboard({ workoutId, size }: { workoutId: string; size: Size }): ReactElement {
  const selection = useLayoutSelection(workoutId);
  const units = useUnits();
  const fontScale = useSystemState((state) => state.fontScale);
  const isLandscape = size.width > size.height;
  // The text around the grid never scrolls, so it grows only while the tiles keep their room.
  const textScale = Math.min(fontScale, size.width / (isLandscape ? LANDSCAPE_TEXT_WIDTH_DP : PORTRAIT_TEXT_WIDTH_DP));
  const controlsWidth = isLandscape ? 140 * textScale : size.width;
  const contentWidth = isLandscape ? size.width - controlsWidth : size.width;
  const isLapRow = contentWidth >= LAP_ROW_WIDTHS_DP[units] * textScale;
  const zoneBand = <ZoneBand fontSize={16 * textScale} />;
  return (
    <View className={mergeClasses('flex-1', isLandscape && 'flex-row')}>
      <View className="flex-1">
        <ActivityHeader selection={selection} textScale={textScale}>
          {isLandscape && zoneBand}
        </ActivityHeader>
        <StatusStrip textScale={textScale} className={isLandscape ? 'mb-1 ml-4 mr-2 rounded-md' : undefined} />
        <View className={mergeClasses('flex-1 px-4', isLandscape ? 'gap-2 pb-2 pr-2 pt-1' : 'gap-3 pt-3')}>
          {!isLandscape && zoneBand}
          <LayoutPager selection={selection} />
          <View
            className={isLapRow ? 'flex-row items-center justify-between gap-2' : undefined}
            style={!isLapRow && { minHeight: STACKED_LAP_HEIGHT_DP * textScale }}
          >
            <LapLine fontSize={16 * textScale} />
            <LastSplits fontSize={13 * textScale} />
          </View>
        </View>
      </View>
      <WorkoutControls isVertical={isLandscape} width={controlsWidth} textScale={textScale} />
    </View>
  );
}

export function LiveWorkoutView({ workoutId }: { workoutId: string }): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View role="main" className="flex-1 bg-background">
      <AnimatedBackground />
      <SafeAreaView style={{ flex: 1 }}>
        <View className="flex-1" onLayout={handleLayout}>
          {size && <WorkoutDashboard workoutId={workoutId} size={size} />}
        </View>
      </SafeAreaView>
    </View>
  );
}
