import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ErrorText } from '@/components/ui/error-text';
import { DialogActions } from '@/components/ui/modal-layer';
import { Text } from '@/components/ui/text';
import { shareConnectionLog } from '@/lib/connection-log/shareConnectionLog';
import type { LogEntry } from '@/lib/connection-log/types';
import { DiskFullError } from '@/lib/files/FileSharer';
import { useRuntime } from '@/lib/hooks/useRuntime';

function EmptyLogDialog({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Dialog
      title="Nothing to share yet"
      description="No device has connected since Stillmile started. Connect your treadmill or heart-rate monitor, use it until the problem shows, then come back here without closing the app."
      onClose={onClose}
    >
      <DialogActions>
        <Button className="grow" label="OK" onPress={onClose} />
      </DialogActions>
    </Dialog>
  );
}

function ShareLogDialog({ entries, onClose }: { entries: LogEntry[]; onClose: () => void }): ReactElement {
  const { files } = useRuntime().services;
  const { mutate, error, isPending } = useMutation({ mutationFn: () => shareConnectionLog(files, entries) });
  return (
    <Dialog
      title="Share connection log?"
      description="Wrong numbers or a connection that drops? This file helps find the cause. It holds the latest data from your devices and your taps during workouts."
      onClose={onClose}
    >
      <Text variant="strong">It includes your heart rate.</Text>
      <Text variant="muted">It has no dates, device names or addresses, and goes only where you send it.</Text>
      {error && (
        <ErrorText>
          {error instanceof DiskFullError
            ? 'Your phone’s storage is full. Free up some space, then try again.'
            : 'Couldn’t share the log. It’s still here, so you can try again.'}
        </ErrorText>
      )}
      <DialogActions>
        <Button className="grow" variant="outline" label="Cancel" onPress={onClose} />
        <Button
          className="grow"
          label={error ? 'Try again' : 'Share'}
          isBusy={isPending}
          onPress={() => mutate(undefined, { onSuccess: onClose })}
        />
      </DialogActions>
    </Dialog>
  );
}

export function ConnectionLogButton(): ReactElement {
  const { connectionLog } = useRuntime();
  const [entries, setEntries] = useState<LogEntry[] | null>(null);
  const closeDialog = (): void => setEntries(null);
  return (
    <>
      <Button
        variant="link"
        className="self-start"
        label="Share connection log"
        onPress={() => setEntries(connectionLog.getEntries())}
      />
      {entries?.length === 0 && <EmptyLogDialog onClose={closeDialog} />}
      {!!entries?.length && <ShareLogDialog entries={entries} onClose={closeDialog} />}
    </>
  );
}
