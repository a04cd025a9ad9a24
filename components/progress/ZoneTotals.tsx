import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatDuration } from '@/lib/format/quantities';
import { ZONE_COLOR_TOKENS } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

/** The time in zones 1 to 5, which is also the legend of the zone chart. */
export function ZoneTotals({ zoneDurationsSec }: { zoneDurationsSec: number[] }): ReactElement | null {
  const palette = usePalette();
  const zones = zoneDurationsSec.map((durationSec, zoneIndex) => ({ durationSec, zoneIndex })).slice(1);
  if (zones.every(({ durationSec }) => durationSec === 0)) return null;
  return (
    <View className="flex-row flex-wrap gap-x-1 gap-y-3">
      {zones.map(({ durationSec, zoneIndex }) => {
        const { value, spoken } = formatDuration(durationSec);
        return (
          <View key={zoneIndex} accessible role="group" aria-label={`Zone ${zoneIndex}, ${spoken}`} className="grow">
            <View
              className="mb-1 h-1 rounded-full"
              style={{ backgroundColor: palette[ZONE_COLOR_TOKENS[zoneIndex]] }}
            />
            <Text isTabular className="text-sm font-semibold">
              {value}
            </Text>
            <Text variant="caption">Zone {zoneIndex}</Text>
          </View>
        );
      })}
    </View>
  );
}
