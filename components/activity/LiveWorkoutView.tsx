import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AnimatedBackground } from '@/components/backgrounds/AnimatedBackground';
import { LapLine, LastSplits } from '@/components/tiles/LapLine';
import { ZoneBand } from '@/components/tiles/ZoneBand';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
import { useSystemState, useUnits } from '@/lib/hooks/useRuntime';
import { computeActivityLayout } from '@/lib/layouts/activityLayout';
import type { Size } from '@/lib/layouts/tileText';
import { mergeClasses } from '@/lib/theme/mergeClasses';

import { ActivityHeader } from './ActivityHeader';
import { LayoutPager } from './LayoutPager';
import { StatusStrip } from './StatusStrip';
import { useLayoutSelection } from './useLayoutSelection';
import { WorkoutControls } from './WorkoutControls';

/** Reserves the line of the last splits, so that the first lap does not move the tiles. */
const STACKED_LAP_HEIGHT_DP = 37;

function WorkoutDashboard({ workoutId, size }: { workoutId: string; size: Size }): ReactElement {
  const selection = useLayoutSelection(workoutId);
  const units = useUnits();
  const fontScale = useSystemState((state) => state.fontScale);
  const { isLandscape, textScale, controlsWidth, maxTitleWidth, isLapRow } = computeActivityLayout(
    size,
    fontScale,
    units,
  );
  const marginClasses = isLandscape ? 'ml-4 mr-2 my-1' : 'mx-4 mt-3';
  const zoneBand = <ZoneBand fontSize={16 * textScale} />;
  return (
    <View className={mergeClasses('flex-1', isLandscape && 'flex-row')}>
      <View className="flex-1">
        <ActivityHeader selection={selection} textScale={textScale} maxTitleWidth={maxTitleWidth}>
          {isLandscape && zoneBand}
        </ActivityHeader>
        <StatusStrip textScale={textScale} className={isLandscape ? 'mb-1 ml-4 mr-2 rounded-md' : undefined} />
        {!isLandscape && <View className={marginClasses}>{zoneBand}</View>}
        {/* At this minimum height, the status strip shrinks and scrolls. */}
        <View className={`min-h-28 flex-1 ${marginClasses}`}>
          <LayoutPager selection={selection} />
        </View>
        <View
          className={mergeClasses(
            marginClasses,
            isLandscape && 'mb-2',
            isLapRow && 'flex-row items-center justify-between gap-2',
          )}
          style={!isLapRow && { minHeight: STACKED_LAP_HEIGHT_DP * textScale }}
        >
          <LapLine fontSize={16 * textScale} />
          <LastSplits fontSize={13 * textScale} isStacked={!isLapRow} />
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
