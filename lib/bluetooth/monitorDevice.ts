import type { BleConnection } from './BleTransport';
import { HEART_RATE_MEASUREMENT, TREADMILL_DATA } from './gatt';
import { parseHeartRate } from './parseHeartRate';
import { parseTreadmillData } from './parseTreadmillData';
import type { DeviceEvent, DeviceKind, TreadmillReading } from './types';

/** Turns one connection's notifications into events. A partial record ends with the connection. */
export function monitorDevice(
  connection: BleConnection,
  kind: DeviceKind,
  emitEvent: (event: DeviceEvent) => void,
): void {
  if (connection.characteristicIds.includes(HEART_RATE_MEASUREMENT)) {
    connection.monitorCharacteristic(HEART_RATE_MEASUREMENT, (bytes) => {
      const hr = parseHeartRate(bytes);
      if (hr !== undefined) emitEvent({ type: 'heartRate', kind, hr });
    });
  }
  if (kind === 'treadmill' && connection.characteristicIds.includes(TREADMILL_DATA)) {
    let record: TreadmillReading = {};
    connection.monitorCharacteristic(TREADMILL_DATA, (bytes) => {
      const { reading, hasMoreData } = parseTreadmillData(bytes);
      const merged = { ...record, ...reading };
      record = hasMoreData ? merged : {};
      if (!hasMoreData && Object.keys(merged).length > 0) emitEvent({ type: 'treadmillRecord', reading: merged });
    });
  }
}
