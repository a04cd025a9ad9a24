import type { AdvertisedKind } from '@/lib/bluetooth/types';
import { formatHeartRate, formatSpeed, type Quantity } from '@/lib/format/quantities';
import { useLiveState, useUnits } from '@/lib/hooks/useRuntime';
import type { DeviceConnection } from '@/stores/deviceStore';

interface ConnectionStatus {
  label: string;
  /** The live speed or heart rate, by which the runner can tell that the device is their own. */
  reading: Quantity | null;
}

export function useConnectionStatus(
  kind: AdvertisedKind,
  connection: DeviceConnection | null,
): ConnectionStatus | null {
  const units = useUnits();
  const value = useLiveState(({ readings }) => connection && readings[kind === 'treadmill' ? 'speedMps' : 'hr']);
  if (!connection) return null;
  if (connection.status === 'connecting')
    return { label: connection.isOverdue ? 'Searching…' : 'Connecting…', reading: null };
  if (value === null) return { label: 'Connected', reading: null };
  return { label: 'Connected', reading: kind === 'treadmill' ? formatSpeed(value, units) : formatHeartRate(value) };
}
