import type { ExportDestination, ExportFailure, QueuedExport } from '@/lib/export/types';
import { ORIGINAL_REVISION, UNKNOWN_REVISION } from '@/lib/export/workoutRevision';

export interface ExportDescription {
  state: 'unsent' | 'held' | 'waiting' | 'sending' | 'sent' | 'failed';
  text: string;
  /** The sent copy differs from the workout, or may do so. */
  isOutdated?: boolean;
  /** The runner's next step. */
  hint?: string;
}

const DESTINATION_TEXTS: Record<
  ExportDestination,
  Record<'unsent' | 'sending' | 'sent' | 'failureHint' | 'outdatedHint', string>
> = {
  health: {
    unsent: 'Not saved',
    sending: 'Saving…',
    sent: 'Saved',
    failureHint: 'Try again. The workout won’t be saved twice.',
    outdatedHint: 'Save again to replace that copy.',
  },
  social: {
    unsent: 'Not uploaded',
    sending: 'Uploading…',
    sent: 'Uploaded',
    failureHint: 'Check your connection and try again.',
    outdatedHint: 'Delete it there, then upload again.',
  },
  fit: {
    unsent: 'For other training apps',
    sending: 'Creating the file…',
    // The share sheet does not report whether the runner cancelled it.
    sent: 'Opened for sharing',
    failureHint: 'Free some storage and try again.',
    outdatedHint: 'Share again for an up-to-date file.',
  },
};

const FAILURE_HINTS: Partial<Record<ExportFailure, string>> = {
  'Permission denied': 'Allow Stillmile to write workouts, then try again.',
  'Not available': 'It isn’t on this phone, or needs an update. You can share a FIT file instead.',
  'Still processing': 'The workout has arrived. Retry checks on it without uploading it again.',
  'Upload refused': 'Try again, or reconnect your account in Settings.',
  Interrupted: 'Stillmile closed before it finished. Try again.',
};

export function describeExport(
  destination: ExportDestination,
  record: QueuedExport | undefined,
  { isSending, isOnline }: { isSending: boolean; isOnline: boolean },
): ExportDescription {
  const texts = DESTINATION_TEXTS[destination];
  const isPending = record?.status === 'pending';
  if (isPending && destination === 'social' && !isOnline)
    return { state: 'waiting', text: 'Uploads when you’re back online' };
  if (isSending) return { state: 'sending', text: texts.sending };
  if (isPending && record.isHeld) return { state: 'held', text: 'Syncs when you leave this screen' };
  if (isPending) return { state: 'waiting', text: 'Waiting to be sent' };
  if (record?.error)
    return { state: 'failed', text: record.error, hint: FAILURE_HINTS[record.error] ?? texts.failureHint };
  if (!record) return { state: 'unsent', text: texts.unsent };
  if (record.sentRevision === record.currentRevision) return { state: 'sent', text: texts.sent };
  const qualifier = record.sentRevision === UNKNOWN_REVISION ? ', possibly' : '';
  const change = record.currentRevision === ORIGINAL_REVISION ? 'you restored the original' : 'your correction';
  return {
    state: 'sent',
    isOutdated: true,
    text: `${texts.sent}${qualifier} before ${change}`,
    hint: texts.outdatedHint,
  };
}
