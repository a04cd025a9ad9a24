import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { DEVICE_LABELS, type WorkoutNotice } from '@/lib/activity/workoutNotices';
import { useRuntime } from '@/lib/hooks/useRuntime';

function describeNextStep({ type }: WorkoutNotice): string {
  if (type === 'bluetooth') return 'Your devices reconnect by themselves once Stillmile can use Bluetooth again.';
  if (type === 'noData')
    return 'Your treadmill is connected but isn’t sending anything. Many send only while the belt moves.';
  return 'Stillmile keeps trying to reconnect, and your workout carries on.';
}

export function ConnectionDialog({ notice, onClose }: { notice: WorkoutNotice; onClose: () => void }): ReactElement {
  const { devices } = useRuntime();
  return (
    <Dialog
      title={notice.type === 'drop' ? 'Connection lost' : notice.title}
      description={describeNextStep(notice)}
      onClose={onClose}
    >
      <Button
        variant="outline"
        label={notice.type === 'bluetooth' ? 'Open Devices' : 'Choose another device'}
        onPress={() => {
          onClose();
          router.navigate('/devices');
        }}
      />
      {notice.deviceKinds.map((kind) => (
        <Button
          key={kind}
          variant="outline"
          label={`Continue without ${DEVICE_LABELS[kind].toLowerCase()}`}
          onPress={() => {
            onClose();
            devices.disconnectDevice(kind);
          }}
        />
      ))}
      <Button label="Keep waiting" onPress={onClose} />
    </Dialog>
  );
}
