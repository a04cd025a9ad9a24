import type { ExportDestination, ExportFailure } from '@/lib/export/types';
import type { QueuedExport } from '@/lib/hooks/useExports';

export interface ExportDescription {
  state: 'unsent' | 'held' | 'waiting' | 'sending' | 'sent' | 'failed';
  text: string;
  /** The runner's next step after a failure. */
  hint?: string;
}

const DESTINATION_TEXTS: Record<ExportDestination, Record<'unsent' | 'sending' | 'sent' | 'failureHint', string>> = {
  health: {
    unsent: 'Not saved',
    sending: 'Saving…',
    sent: 'Saved',
    failureHint: 'Try again. The workout won’t be saved twice.',
  },
  social: {
    unsent: 'Not uploaded',
    sending: 'Uploading…',
    sent: 'Uploaded',
    failureHint: 'Check your connection and try again.',
  },
  fit: {
    unsent: 'For other training apps',
    sending: 'Creating the file…',
    // The share sheet does not report whether the runner cancelled it.
    sent: 'Opened for sharing',
    failureHint: 'Free some storage and try again.',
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
  return record ? { state: 'sent', text: texts.sent } : { state: 'unsent', text: texts.unsent };
}
