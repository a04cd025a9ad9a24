import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { StatusDot } from '@/components/devices/StatusDot';
import { useConnectionStatus } from '@/components/devices/useConnectionStatus';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { BluetoothState } from '@/lib/bluetooth/BleTransport';
import { DEVICE_KINDS, type DeviceKind } from '@/lib/bluetooth/types';
import { joinQuantity } from '@/lib/format/quantities';
import { useRuntime, useSystemState } from '@/lib/hooks/useRuntime';

/** At the default text size. The chips stack when two do not fit. */
const MIN_CHIP_WIDTH_DP = 150;

const CHIPS = {
  treadmill: { label: 'Treadmill', icon: Footprints },
  hr: { label: 'Heart rate', icon: HeartPulse },
};

const DISCONNECTED_LABELS: Record<BluetoothState, string> = {
  unknown: 'Tap to connect',
  poweredOn: 'Tap to connect',
  poweredOff: 'Bluetooth is off',
  unauthorized: 'Allow Bluetooth',
  unsupported: 'No Bluetooth',
};

function DeviceChip({ kind }: { kind: DeviceKind }): ReactElement {
  const { bluetoothState, [kind]: connection } = useStore(useRuntime().devices.connections);
  const fontScale = useSystemState((state) => state.fontScale);
  const status = useConnectionStatus(kind, connection);
  const statusLabel = status?.label ?? DISCONNECTED_LABELS[bluetoothState];
  const { label, icon } = CHIPS[kind];
  return (
    <Pressable
      role="button"
      aria-label={[label, connection?.name, statusLabel, status?.reading?.spoken].filter(Boolean).join(', ')}
      onPress={() => router.navigate('/devices')}
      className="min-h-14 shrink grow flex-row items-center gap-2.5 rounded-lg border border-border bg-card px-3 py-2 active:bg-muted"
      style={{ flexBasis: MIN_CHIP_WIDTH_DP * fontScale }}
    >
      <Icon as={icon} />
      <View className="flex-1">
        <Text className="text-sm font-semibold">{connection?.name ?? label}</Text>
        <View className="flex-row items-center gap-1.5">
          <StatusDot connection={connection} />
          <Text variant="caption" isTabular className="shrink">
            {status?.reading ? joinQuantity(status.reading) : statusLabel}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

export function DeviceChips(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {DEVICE_KINDS.map((kind) => (
        <DeviceChip key={kind} kind={kind} />
      ))}
    </View>
  );
}
