import { router } from 'expo-router';
import { vars } from 'nativewind';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { Wordmark } from '@/components/shell/Wordmark';
import { ListRow, ListSection, SwitchRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import type { LiveStatusContent } from '@/lib/live-status/LiveStatus';
import { type ColorToken, PALETTES, ZONE_COLOR_TOKENS } from '@/lib/theme/palette';

import type { PanelProps } from './controls';

function ColorBadge({ text, fill, color }: { text: string; fill: ColorToken; color: ColorToken }): ReactElement {
  return (
    <View className="shrink rounded-full px-2 py-0.5" style={{ backgroundColor: PALETTES.dark[fill] }}>
      <Text className="text-xs font-semibold" style={{ color: PALETTES.dark[color] }}>
        {text}
      </Text>
    </View>
  );
}

/** Follows `LockScreenView` of the iOS widget, which is dark in both schemes. */
function LiveActivityCard({ content }: { content: LiveStatusContent }): ReactElement {
  const { statusText, isWarning, zoneIndex, zoneText } = content;
  const metrics = [content.time, content.distance, content.pace, content.hr];
  return (
    <Pressable
      role="link"
      aria-label={`Live Activity: ${[statusText, ...metrics.map(({ spoken }) => spoken)].join(', ')}`}
      onPress={() => router.navigate('/activity')}
      className="active:opacity-80"
    >
      <View className="gap-3 bg-background p-3" style={vars(PALETTES.dark)}>
        <View className="flex-row flex-wrap items-center gap-1">
          <View className="grow">
            <Wordmark fontSize={15} />
          </View>
          <ColorBadge
            text={statusText}
            fill={isWarning ? 'warning' : 'muted'}
            color={isWarning ? 'warningForeground' : 'foreground'}
          />
          {zoneText !== null && (
            <ColorBadge
              text={zoneText}
              fill={zoneIndex > 0 ? ZONE_COLOR_TOKENS[zoneIndex] : 'muted'}
              color={zoneIndex > 0 ? 'zoneForeground' : 'foreground'}
            />
          )}
        </View>
        <View className="flex-row flex-wrap gap-2">
          {metrics.map(({ label, value, unit }) => (
            <View key={label} className="grow items-center">
              <Text variant="caption">{label}</Text>
              <Text variant="title" isTabular>
                {value}
              </Text>
              <Text variant="caption">{unit}</Text>
            </View>
          ))}
        </View>
      </View>
    </Pressable>
  );
}

export function LockScreenPanel({ simulator }: PanelProps): ReactElement {
  const { state } = simulator.services.liveStatus;
  const { content, isRefusing } = useStore(state);
  return (
    <ListSection title="Lock screen">
      {content ? (
        <>
          <LiveActivityCard content={content} />
          <ListRow
            label="Android notification"
            description={`${content.notificationTitle}\n${content.notificationText}`}
          />
        </>
      ) : (
        <ListRow
          label="Nothing on the lock screen"
          description={isRefusing ? 'Recording goes on without it.' : 'A running workout appears here.'}
        />
      )}
      <SwitchRow
        label="Refuse live status"
        isOn={isRefusing}
        onChange={(isOn) => state.setState({ isRefusing: isOn, content: null })}
      />
    </ListSection>
  );
}
