import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatDuration, formatHeartRateRange } from '@/lib/format/quantities';
import { ZONE_COLOR_TOKENS } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';
import type { Workout } from '@/lib/workout/types';
import { computeZoneBoundsBpm } from '@/lib/workout/zones';

import { SectionCard } from './SectionCard';

function describeZone(zoneIndex: number, boundsBpm: readonly number[]): { name: string; range: string } {
  if (zoneIndex === 0) return { name: 'Below zone 1', range: `under ${boundsBpm[0]} bpm` };
  return { name: `Zone ${zoneIndex}`, range: formatHeartRateRange(boundsBpm[zoneIndex - 1], boundsBpm.at(zoneIndex)) };
}

export function ZoneTimeCard({ workout: { zones, zoneDurationsSec } }: { workout: Workout }): ReactElement | null {
  const palette = usePalette();
  const boundsBpm = computeZoneBoundsBpm(zones);
  const totalSec = zoneDurationsSec.reduce((sumSec, durationSec) => sumSec + durationSec);
  if (totalSec === 0) return null;
  return (
    <SectionCard title="Time in zones">
      {zoneDurationsSec.map((durationSec, zoneIndex) => {
        if (zoneIndex === 0 && durationSec === 0) return null;
        const { name, range } = describeZone(zoneIndex, boundsBpm);
        const { value, spoken } = formatDuration(durationSec);
        return (
          <View key={name} accessible role="group" aria-label={`${name}, ${range}, ${spoken}`} className="gap-1">
            <View className="flex-row gap-3">
              <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
                <Text className="shrink text-sm">{name}</Text>
                <Text variant="caption" className="shrink">
                  {range}
                </Text>
              </View>
              <Text isTabular className="text-sm font-semibold">
                {value}
              </Text>
            </View>
            <View className="h-2 overflow-hidden rounded-full bg-muted">
              {durationSec > 0 && (
                <View
                  className="h-full min-w-2 rounded-full"
                  style={{
                    width: `${(durationSec / totalSec) * 100}%`,
                    backgroundColor: palette[zoneIndex === 0 ? 'input' : ZONE_COLOR_TOKENS[zoneIndex]],
                  }}
                />
              )}
            </View>
          </View>
        );
      })}
    </SectionCard>
  );
}
