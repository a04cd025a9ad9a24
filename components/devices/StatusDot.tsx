import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DeviceConnection } from '@/stores/deviceStore';

const STATUS_CLASSES = { connected: 'bg-success', connecting: 'bg-warning', disconnected: 'bg-input' };

/** Decorative: the text beside it gives the status. */
export function StatusDot({ connection }: { connection: DeviceConnection | null }): ReactElement {
  return <View className={`h-2 w-2 rounded-full ${STATUS_CLASSES[connection?.status ?? 'disconnected']}`} />;
}
