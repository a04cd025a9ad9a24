import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { formatZone } from '@/lib/activity/metrics';
import { useLiveState } from '@/lib/hooks/useRuntime';
import { ZONE_COLOR_TOKENS } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

import { SizedText } from './SizedText';

/** The five zones in a row, with the current one enlarged and named. Every dimension follows `fontSize`. */
export function ZoneBand({ fontSize }: { fontSize: number }): ReactElement {
  const palette = usePalette();
  const { zoneIndex, text } = useLiveState(useShallow(formatZone));
  const barHeight = fontSize * 0.75;
  return (
    <View className="flex-row items-center" style={{ gap: fontSize / 4 }}>
      {ZONE_COLOR_TOKENS.map((token, index) => {
        if (index === (zoneIndex ?? 0)) {
          return (
            <View
              key="current"
              className="grow items-center justify-center"
              style={{
                width: fontSize * 7.25,
                height: fontSize * 2.25,
                borderRadius: fontSize * 0.375,
                backgroundColor: zoneIndex ? palette[token] : palette.muted,
              }}
            >
              <SizedText
                numberOfLines={1}
                fontSize={fontSize}
                className={zoneIndex ? 'font-bold text-zone-foreground' : 'font-semibold'}
              >
                {text}
              </SizedText>
            </View>
          );
        }
        return (
          index > 0 && (
            <View key={token} aria-hidden className="flex-[2]">
              <Svg width="100%" height={barHeight}>
                <Rect width="100%" height={barHeight} rx={barHeight / 2} fill={palette[token]} opacity={0.45} />
              </Svg>
            </View>
          )
        );
      })}
    </View>
  );
}
