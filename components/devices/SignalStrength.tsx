import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

const SIGNAL_LEVELS = [
  { minRssi: -Infinity, label: 'Weak' },
  { minRssi: -85, label: 'Fair' },
  { minRssi: -72, label: 'Good' },
  { minRssi: -60, label: 'Strong' },
];

export function describeSignal(rssi: number): string {
  return `${SIGNAL_LEVELS.filter(({ minRssi }) => rssi >= minRssi).at(-1)?.label} signal`;
}

export function SignalStrength({ rssi }: { rssi: number }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="caption" isTabular>
        {`${rssi} dBm`.replace('-', '−')}
      </Text>
      <View className="flex-row items-end gap-0.5">
        {SIGNAL_LEVELS.map(({ minRssi, label }, index) => (
          <View
            key={label}
            className={`w-[3px] rounded-full ${rssi >= minRssi ? 'bg-foreground' : 'bg-border'}`}
            style={{ height: 4 * (index + 1) }}
          />
        ))}
      </View>
    </View>
  );
}
