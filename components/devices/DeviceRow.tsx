import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import type { DeviceEntry } from '@/lib/bluetooth/listDevices';
import { joinQuantity } from '@/lib/format/quantities';
import { useSystemState } from '@/lib/hooks/useRuntime';

import { describeSignal, SignalStrength } from './SignalStrength';
import { StatusDot } from './StatusDot';
import { useConnectionStatus } from './useConnectionStatus';

/** At the default text size. With less room for the name, the signal moves under it. */
const MIN_NAME_WIDTH_DP = 110;

interface DeviceRowProps {
  entry: DeviceEntry;
  badge?: string;
  onPress?: () => void;
}

export function DeviceRow({ entry, badge, onPress }: DeviceRowProps): ReactElement {
  const { name, kind, rssi, connection, isNearby } = entry;
  const fontScale = useSystemState((state) => state.fontScale);
  const status = useConnectionStatus(kind, connection);
  const statusLabel = status?.label ?? (isNearby ? 'Tap to connect' : 'Not found nearby');
  const spokenParts = [name, badge, statusLabel, status?.reading?.spoken, rssi !== null && describeSignal(rssi)];
  return (
    <Pressable
      role={onPress ? 'button' : 'group'}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
      className={`min-h-16 flex-row flex-wrap items-center gap-x-3 gap-y-1 border-t border-border px-4 py-3 ${onPress ? 'active:bg-muted' : 'active:bg-card'}`}
    >
      <View className="shrink grow gap-0.5" style={{ flexBasis: MIN_NAME_WIDTH_DP * fontScale }}>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" className="max-w-full">
            {name}
          </Text>
          {badge !== undefined && <Badge label={badge} />}
        </View>
        <View className="flex-row items-center gap-1.5">
          {connection && <StatusDot connection={connection} />}
          <Text variant="muted" isTabular className="shrink">
            {status?.reading ? `${statusLabel} · ${joinQuantity(status.reading)}` : statusLabel}
          </Text>
        </View>
      </View>
      {rssi !== null && <SignalStrength rssi={rssi} />}
    </Pressable>
  );
}
