import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { formatLapLine, formatLastSplits } from '@/lib/activity/statusText';
import { useLiveState, useUnits } from '@/lib/hooks/useRuntime';

import { SizedText } from './SizedText';

const SPLIT_LINE_HEIGHT_EM = 1.15;
/** Beside the lap line, the splits have room for two lines in the height of one, so wrapping never moves the tiles. */
const SPLITS_MARGINS_EM = { top: -0.35, bottom: -0.65 };

/** Such as "Lap 4 · 0.42 km · 2:14" or "Interval 2 · 1.20 km · 6:14". */
export function LapLine({ fontSize }: { fontSize: number }): ReactElement | null {
  const units = useUnits();
  const line = useLiveState(useShallow(({ workout }) => workout && formatLapLine(workout, units)));
  if (!line) return null;
  return (
    <SizedText aria-label={line.spoken} fontSize={fontSize} className="max-w-full shrink-0 font-bold">
      {line.text}
    </SizedText>
  );
}

/** Such as "Last lap 5:21". `isStacked` is true under the lap line. */
export function LastSplits({ fontSize, isStacked }: { fontSize: number; isStacked?: boolean }): ReactElement | null {
  const units = useUnits();
  const workout = useLiveState((state) => state.workout);
  if (!workout) return null;
  const lineHeight = fontSize * SPLIT_LINE_HEIGHT_EM;
  const inlineStyle = {
    height: 2 * lineHeight,
    marginTop: fontSize * SPLITS_MARGINS_EM.top,
    marginBottom: fontSize * SPLITS_MARGINS_EM.bottom,
  };
  return (
    <View
      className={`flex-row flex-wrap ${isStacked ? '' : 'max-w-full shrink content-center justify-end self-start'}`}
      style={[{ columnGap: fontSize }, !isStacked && inlineStyle]}
    >
      {formatLastSplits(workout, units).map(({ text, spoken }, index) => (
        <SizedText key={index} aria-label={spoken} numberOfLines={1} fontSize={fontSize} lineHeight={lineHeight}>
          {text}
        </SizedText>
      ))}
    </View>
  );
}
