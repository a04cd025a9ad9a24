import type { Quantity } from '@/lib/format/quantities';

type LiveStatusMetric = Quantity & { label: string };

/** All that the lock screen shows, already formatted. The native modules read these fields by name. */
export interface LiveStatusContent {
  statusText: string;
  isWarning: boolean;
  /** The system counts up from this instant, also while the app is suspended. Null while paused: `time` is shown. */
  timerStartEpochMs: number | null;
  /** iOS hides pace, heart rate and zone at this instant, unless an update arrives. Null when there are none. */
  staleEpochMs: number | null;
  time: LiveStatusMetric;
  distance: LiveStatusMetric;
  pace: LiveStatusMetric;
  hr: LiveStatusMetric;
  /** 0 below zone 1 and without a heart rate. */
  zoneIndex: number;
  zoneText: string | null;
  /** A promoted Android notification has no custom layout, so it gets the same values as two lines. */
  notificationTitle: string;
  notificationText: string;
  notificationColor: string;
}

/** The Live Activity on iOS; the foreground service and its notification on Android. */
export interface LiveStatus {
  /** Updates the status, or starts one if `canStart`. Both systems allow a start only in the foreground. */
  showStatus(content: LiveStatusContent, canStart: boolean): Promise<void>;
  /** Also removes a status of an earlier process. Idempotent. */
  endStatus(): Promise<void>;
}
