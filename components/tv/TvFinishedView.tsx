import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatWorkoutStats } from '@/components/history/formatWorkoutStats';
import { Wordmark } from '@/components/shell/Wordmark';
import { SizedText } from '@/components/tiles/SizedText';
import { MISSING_VALUE, type Quantity } from '@/lib/format/quantities';
import { useUnits } from '@/lib/hooks/useRuntime';
import { useWorkout } from '@/lib/hooks/useWorkouts';
import { fitValueFontSize, VALUE_LINE_HEIGHT_EM } from '@/lib/layouts/tileText';

import type { TvScaleProps } from './TvFrame';
import { TvIdleView } from './TvIdleView';

/** Three fit in a row. */
const TOTAL_WIDTH_DP = 280;
const UNIT_WIDTH_DP = 56;
const VALUE_FONT_SIZE = 76;

function TvTotal({ label, quantity, scale }: TvScaleProps & { label: string; quantity: Quantity }): ReactElement {
  const { value, unit, spoken } = quantity;
  const lineHeight = VALUE_FONT_SIZE * VALUE_LINE_HEIGHT_EM * scale;
  const hasUnit = unit !== '' && value !== MISSING_VALUE;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${spoken}`}
      className="items-center"
      style={{ width: TOTAL_WIDTH_DP * scale }}
    >
      <View className="flex-row items-baseline" style={{ height: lineHeight, gap: 6 * scale }}>
        <SizedText
          fontSize={fitValueFontSize(value, TOTAL_WIDTH_DP - (hasUnit ? UNIT_WIDTH_DP : 0), VALUE_FONT_SIZE) * scale}
          lineHeight={lineHeight}
          className={value === MISSING_VALUE ? 'text-muted-foreground' : 'font-bold'}
        >
          {value}
        </SizedText>
        {hasUnit && (
          <SizedText fontSize={26 * scale} className="text-muted-foreground">
            {unit}
          </SizedText>
        )}
      </View>
      <SizedText fontSize={24 * scale} className="text-muted-foreground">
        {label}
      </SizedText>
    </View>
  );
}

export function TvFinishedView({ workoutId, scale }: TvScaleProps & { workoutId: string }): ReactElement | null {
  const units = useUnits();
  const { data: workout, isPending } = useWorkout(workoutId);
  if (isPending) return null;
  if (!workout) return <TvIdleView scale={scale} />;
  return (
    <View className="flex-1 items-center justify-evenly">
      <View className="items-center">
        <Wordmark fontSize={26 * scale} />
        <SizedText fontSize={44 * scale} className="font-bold">
          Workout complete
        </SizedText>
      </View>
      <View className="w-full flex-row flex-wrap justify-center" style={{ rowGap: 32 * scale }}>
        {Object.values(formatWorkoutStats(workout, units)).map((stat) => (
          <TvTotal key={stat.label} {...stat} scale={scale} />
        ))}
      </View>
    </View>
  );
}
