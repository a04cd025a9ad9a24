import type { DeviceKind } from '@/lib/bluetooth/types';

import { ExpiringValues, VALUE_EXPIRY_MS } from './ExpiringValues';
import { TreadmillSensor } from './TreadmillSensor';
import type { Sample } from './types';

export type Readings = Pick<Sample, 'speedMps' | 'inclinePct' | 'hr'>;

/** The current state of both devices. */
export class Sensors {
  readonly connectedIds: Record<DeviceKind, string | null> = { treadmill: null, hr: null };
  treadmill = new TreadmillSensor(null);
  private readonly heartRates = new ExpiringValues<DeviceKind>();
  private treadmillConnectionMs = 0;

  handleConnection(kind: DeviceKind, deviceId: string, nowMs: number): void {
    this.connectedIds[kind] = deviceId;
    if (kind !== 'treadmill') return;
    this.treadmillConnectionMs = nowMs;
    if (this.treadmill.deviceId !== deviceId) this.treadmill = new TreadmillSensor(deviceId);
  }

  handleDisconnection(kind: DeviceKind, nowMs: number): void {
    this.connectedIds[kind] = null;
    this.setHeartRate(kind, null, nowMs);
    if (kind === 'treadmill') this.treadmill.handleDisconnection();
  }

  setHeartRate(kind: DeviceKind, hr: number | null, nowMs: number): void {
    this.heartRates.setValues({ [kind]: hr }, nowMs);
  }

  /** The monitor's heart rate takes precedence; the treadmill's is the fallback. */
  getReadings(nowMs: number): Readings {
    const { values } = this.treadmill;
    return {
      speedMps: values.getValue('speedMps', nowMs),
      inclinePct: values.getValue('inclinePct', nowMs),
      hr:
        this.heartRates.getValue('hr', nowMs) ??
        values.getValue('hr', nowMs) ??
        this.heartRates.getValue('treadmill', nowMs),
    };
  }

  isTreadmillDataStale(nowMs: number): boolean {
    const lastEventMs = Math.max(this.treadmillConnectionMs, this.treadmill.lastRecordMs);
    return this.connectedIds.treadmill !== null && nowMs - lastEventMs > VALUE_EXPIRY_MS;
  }
}
