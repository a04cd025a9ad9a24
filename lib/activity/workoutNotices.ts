import type { BluetoothState } from '@/lib/bluetooth/BleTransport';
import type { DeviceKind } from '@/lib/bluetooth/types';
import type { ConnectionState } from '@/stores/deviceStore';
import type { LiveWorkout } from '@/stores/liveStore';

export const DEVICE_LABELS: Record<DeviceKind, string> = { treadmill: 'Treadmill', hr: 'Heart-rate monitor' };

const BLUETOOTH_TITLES: Partial<Record<BluetoothState, string>> = {
  poweredOff: 'Bluetooth is off',
  unauthorized: 'Bluetooth isn’t allowed',
};

type NoticeSource = Pick<
  LiveWorkout,
  'pauseReason' | 'areDevicesReleased' | 'droppedDevices' | 'isTreadmillDataStale' | 'hasWriteError'
>;

export interface WorkoutNotice {
  type: 'writeError' | 'pause' | 'bluetooth' | 'drop' | 'noData';
  title: string;
  detail: string;
  /** The devices that the runner may replace or continue without. */
  deviceKinds: readonly DeviceKind[];
}

export interface WorkoutStatus {
  statusText: string;
  isWarning: boolean;
}

/** The fields that notices depend on, none of which changes each second. */
export function selectNoticeSource(workout: LiveWorkout): NoticeSource {
  const { pauseReason, areDevicesReleased, droppedDevices, isTreadmillDataStale, hasWriteError } = workout;
  return { pauseReason, areDevicesReleased, droppedDevices, isTreadmillDataStale, hasWriteError };
}

function describePause({ pauseReason, areDevicesReleased }: NoticeSource): string {
  if (areDevicesReleased) return 'Tap Resume to carry on, or finish';
  if (pauseReason === 'belt') return 'Belt stopped · resumes when it moves';
  return pauseReason === 'idle' ? 'Idle for 30 minutes · resumes when you move' : 'Timer stopped';
}

function findConnectionNotice(source: NoticeSource, connections: ConnectionState): WorkoutNotice | null {
  const { droppedDevices: deviceKinds, pauseReason } = source;
  if (source.areDevicesReleased) return null;
  if (deviceKinds.length > 0) {
    const names = deviceKinds.map((kind) => connections[kind]?.name ?? DEVICE_LABELS[kind]).join(', ');
    const detail = pauseReason ? names : `${names} · timer still running`;
    const bluetoothTitle = BLUETOOTH_TITLES[connections.bluetoothState];
    if (bluetoothTitle) return { type: 'bluetooth', title: bluetoothTitle, detail, deviceKinds };
    return { type: 'drop', title: 'Reconnecting…', detail, deviceKinds };
  }
  if (!source.isTreadmillDataStale || pauseReason) return null;
  return { type: 'noData', title: 'No data from treadmill', detail: 'Timer still running', deviceKinds: ['treadmill'] };
}

/** What Activity's status strip shows, most urgent first. */
export function listWorkoutNotices(source: NoticeSource, connections: ConnectionState): WorkoutNotice[] {
  const notices: WorkoutNotice[] = [];
  if (source.hasWriteError) {
    const detail = 'Trying again · free some storage and keep Stillmile open';
    notices.push({ type: 'writeError', title: 'Couldn’t save', detail, deviceKinds: [] });
  }
  if (source.pauseReason) {
    notices.push({ type: 'pause', title: 'Paused', detail: describePause(source), deviceKinds: [] });
  }
  const connectionNotice = findConnectionNotice(source, connections);
  return connectionNotice ? [...notices, connectionNotice] : notices;
}

/** The most urgent notice, for the displays that have one line: the workout bar, the TV and the lock screen. */
export function formatWorkoutStatus(source: NoticeSource, connections: ConnectionState): WorkoutStatus {
  const [notice] = listWorkoutNotices(source, connections);
  if (!notice) return { statusText: 'Recording', isWarning: false };
  return { statusText: notice.title, isWarning: notice.type !== 'pause' };
}
