import type { Clock } from '@/lib/services/Clock';

import type { BleConnection } from './BleTransport';
import type { CapabilityTracker } from './CapabilityTracker';
import { FITNESS_MACHINE_FEATURE, HEART_RATE_MEASUREMENT, TREADMILL_DATA } from './gatt';
import { parseHeartRate } from './parseHeartRate';
import { parseMachineFeatures } from './parseMachineFeatures';
import { parseTreadmillData } from './parseTreadmillData';
import { RecordAssembler } from './RecordAssembler';
import type { DeviceEvent, DeviceKind } from './types';

type EmitEvent = (event: DeviceEvent) => void;

export function monitorHeartRate(connection: BleConnection, kind: DeviceKind, emitEvent: EmitEvent): void {
  if (!connection.characteristicIds.includes(HEART_RATE_MEASUREMENT)) return;
  const handlePacket = (bytes: Uint8Array): void => {
    const hr = parseHeartRate(bytes);
    if (hr !== undefined) emitEvent({ type: 'heartRate', kind, hr });
  };
  connection.monitorCharacteristic(HEART_RATE_MEASUREMENT, handlePacket, kind === 'hr');
}

export function monitorTreadmill(
  connection: BleConnection,
  clock: Clock,
  capabilityTracker: CapabilityTracker,
  emitEvent: EmitEvent,
): void {
  const assembler = new RecordAssembler();
  const handlePacket = (bytes: Uint8Array): void => {
    const nowMs = clock.getMonotonicMs();
    const reading = assembler.addPacket(parseTreadmillData(bytes), nowMs);
    if (!reading) return;
    capabilityTracker.applyRecord(reading, nowMs);
    emitEvent({ type: 'treadmillRecord', reading });
  };
  connection.monitorCharacteristic(TREADMILL_DATA, handlePacket, true);
  connection.readCharacteristic(FITNESS_MACHINE_FEATURE).then(
    (bytes) => capabilityTracker.applyFeatures(parseMachineFeatures(bytes)),
    // The records give the capabilities a few seconds later.
    () => undefined,
  );
}
