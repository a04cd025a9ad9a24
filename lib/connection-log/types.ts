import type { DeviceKind } from '@/lib/bluetooth/types';

export type LogEvent =
  | { type: 'packet'; device: DeviceKind; characteristic: string; hex: string }
  | { type: 'reconnect'; device: DeviceKind; deviceId: string }
  | { type: 'disconnect'; device: DeviceKind; isIntentional: boolean }
  | { type: 'settings'; pausesWithBelt: boolean }
  | { type: 'start' | 'pause' | 'resume' | 'lap' | 'finish' };

export interface LogEntry {
  monotonicMs: number;
  event: LogEvent;
}
