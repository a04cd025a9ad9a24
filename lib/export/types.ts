/** The destinations that can be written without the runner. Sharing a FIT file needs the share sheet. */
export const SYNC_DESTINATIONS = ['health', 'social'] as const;

export const MAX_AUTOMATIC_ATTEMPT_COUNT = 3;

export type SyncDestination = (typeof SYNC_DESTINATIONS)[number];

export type ExportDestination = SyncDestination | 'fit';

/** Stored, and shown to the runner. */
export type ExportFailure =
  | 'Permission denied'
  | 'Not available'
  | 'No answer'
  | 'Still processing'
  | 'Upload refused'
  | 'Interrupted'
  | 'Export failed';

export class ExportError extends Error {
  constructor(readonly failure: ExportFailure) {
    super(`Export attempt ended with failure "${failure}"`);
  }
}

/** The social service rejected `connect`, as opposed to a failed write on the phone. */
export class SocialConnectionError extends Error {}

export interface ExportRecord {
  workoutId: string;
  destination: ExportDestination;
  status: 'pending' | 'sent' | 'failed';
  /** Auto-sync queued it, and the runner has not requested it since. */
  isAutoSync: boolean;
  /** The runner requested the next attempt, so it does not count as automatic. */
  isManualAttempt: boolean;
  /** The same on every retry, and new when the workout is sent again. */
  requestId: string;
  /** Each key that an upload of this workout has used, the latest first. */
  idempotencyKeys: string[];
  remoteId: string | null;
  /** The `getWorkoutRevision` of the destination's copy, or null if nothing was sent with this `requestId`. */
  sentRevision: string | null;
  error: ExportFailure | null;
  /** Epoch milliseconds. It rises with every attempt, even after the phone's clock is set back. */
  attemptedAt: number | null;
  automaticAttemptCount: number;
}

export type ExportKey = Pick<ExportRecord, 'workoutId' | 'destination'>;

export interface QueuedExport extends ExportRecord {
  /** Auto-sync sends it once Summary is left. */
  isHeld: boolean;
  /** What an export would send now. */
  currentRevision: string | null;
}
