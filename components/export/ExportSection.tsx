import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Button, type ButtonProps } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow, ListSection } from '@/components/ui/list';
import { LoadingMessage } from '@/components/ui/state-message';
import type { ExportDestination, QueuedExport } from '@/lib/export/types';
import { useExportRecords, useIsExporting } from '@/lib/hooks/useExports';
import { useRuntime, useSettings } from '@/lib/hooks/useRuntime';

import { describeExport, type ExportDescription } from './describeExport';
import { DestinationRow } from './DestinationRow';
import { useConnectSocial, useExportAction } from './useExportAction';

const WRITE_FAILURE_MESSAGE = 'Couldn’t start the export. Free some storage and try again.';

interface RowProps {
  workoutId: string;
  record: QueuedExport | undefined;
}

function useExportDescription(destination: ExportDestination, { workoutId, record }: RowProps): ExportDescription {
  const { isOnline } = useStore(useRuntime().services.network);
  const isSending = useIsExporting({ workoutId, destination });
  return describeExport(destination, record, { isSending, isOnline });
}

interface SendButtonProps extends Pick<ButtonProps, 'onPress' | 'isBusy'> {
  verb: string;
  name: string;
  state: ExportDescription['state'];
}

function SendButton({ verb, name, state, isBusy, onPress }: SendButtonProps): ReactElement | null {
  if (state === 'waiting') return null;
  const label = { unsent: verb, held: `${verb} now`, sending: verb, failed: 'Retry', sent: `${verb} again` }[state];
  const accessibleName = state === 'failed' ? `Retry ${name}` : `${label} to ${name}`;
  return (
    <Button
      variant={state === 'sent' ? 'link' : 'secondary'}
      className={state === 'sent' ? '' : 'min-w-[108px]'}
      // Summary has a Save button of its own.
      label={label === 'Save' ? accessibleName : label}
      aria-label={accessibleName}
      isBusy={isBusy || state === 'sending'}
      onPress={onPress}
    />
  );
}

function HealthRow(props: RowProps): ReactElement {
  const { exportQueue, services } = useRuntime();
  const { health } = services;
  const description = useExportDescription('health', props);
  const saveAction = useExportAction(() => exportQueue.resendExport(props.workoutId, 'health'), WRITE_FAILURE_MESSAGE);
  const link = props.record?.error === 'Permission denied' && (
    <Button variant="link" className="-mb-2 self-start" label="Open settings" onPress={() => health.openSettings()} />
  );
  return (
    <DestinationRow name={health.name} description={description} link={link}>
      <SendButton
        verb="Save"
        name={health.name}
        state={description.state}
        isBusy={saveAction.isPending}
        onPress={() => saveAction.mutate()}
      />
    </DestinationRow>
  );
}

function SocialRow({ name, ...props }: RowProps & { name: string }): ReactElement {
  const { exportQueue } = useRuntime();
  const isConnected = useSettings((settings) => settings.socialConnected);
  const [isConfirming, setIsConfirming] = useState(false);
  const exportDescription = useExportDescription('social', props);
  const isSent = exportDescription.state === 'sent';
  const description: ExportDescription =
    isConnected || isSent ? exportDescription : { state: 'unsent', text: 'Not connected' };
  const connectAction = useConnectSocial(name);
  const uploadAction = useExportAction(
    (method: 'requestExport' | 'resendExport') => exportQueue[method](props.workoutId, 'social'),
    WRITE_FAILURE_MESSAGE,
  );

  function startUpload(method: 'requestExport' | 'resendExport'): void {
    setIsConfirming(false);
    if (isConnected) return uploadAction.mutate(method);
    connectAction.mutate(undefined, { onSuccess: (hasConnected) => hasConnected && uploadAction.mutate(method) });
  }

  return (
    <DestinationRow name={name} description={description}>
      <SendButton
        verb={isConnected || isSent ? 'Upload' : 'Connect and upload'}
        name={name}
        state={description.state}
        isBusy={connectAction.isPending || uploadAction.isPending}
        onPress={() => (isSent ? setIsConfirming(true) : startUpload('requestExport'))}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Upload again?"
          description={`${name} already has this workout. Delete it there first, or it may appear twice.`}
          confirmLabel="Upload again"
          onConfirm={() => startUpload('resendExport')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </DestinationRow>
  );
}

function FitRow(props: RowProps): ReactElement {
  const { exportQueue } = useRuntime();
  const description = useExportDescription('fit', props);
  const shareAction = useExportAction(
    () => exportQueue.shareFit(props.workoutId),
    'Couldn’t finish the export. Free some storage and try again.',
  );
  return (
    <DestinationRow name="FIT file" description={description}>
      <Button
        variant="secondary"
        className="min-w-[108px]"
        label="Share FIT"
        isBusy={description.state === 'sending'}
        onPress={() => shareAction.mutate()}
      />
    </DestinationRow>
  );
}

export function ExportSection({ workoutId }: { workoutId: string }): ReactElement {
  const { social } = useRuntime().services;
  const { data: records, isError, refetch } = useExportRecords(workoutId);
  const getRowProps = (destination: ExportDestination): RowProps => ({
    workoutId,
    record: records?.find((record) => record.destination === destination),
  });
  return (
    <ListSection title="Export">
      {records ? (
        <>
          <HealthRow {...getRowProps('health')} />
          {social && <SocialRow name={social.name} {...getRowProps('social')} />}
          <FitRow {...getRowProps('fit')} />
        </>
      ) : isError ? (
        <ListRow label="Couldn’t load the exports">
          <Button variant="secondary" label="Retry" onPress={() => refetch()} />
        </ListRow>
      ) : (
        <LoadingMessage label="Loading exports…" />
      )}
    </ListSection>
  );
}
