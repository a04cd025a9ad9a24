import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

export interface BarSegment {
  value: number;
  color: ColorToken;
}

export function sumSegments(segments: readonly BarSegment[]): number {
  return segments.reduce((sum, { value }) => sum + value, 0);
}

/** Stacks `segments` from the bottom, and fills its parent's height at `maxValue`. A sum of 0 is a baseline. */
export function Bar({ segments, maxValue }: { segments: readonly BarSegment[]; maxValue: number }): ReactElement {
  const palette = usePalette();
  const sum = sumSegments(segments);
  if (sum === 0) return <View className="h-[3px] rounded-full bg-border" />;
  return (
    <View
      className="min-h-[6px] flex-col-reverse overflow-hidden rounded-[3px]"
      style={{ height: `${(sum / maxValue) * 100}%` }}
    >
      {segments.map(({ value, color }) => (
        <View key={color} style={{ flexGrow: value / sum, backgroundColor: palette[color] }} />
      ))}
    </View>
  );
}
