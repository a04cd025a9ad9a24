import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { BluetoothPrompt } from '@/components/devices/BluetoothPrompt';
import { DeviceRow } from '@/components/devices/DeviceRow';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ListSection } from '@/components/ui/list';
import { DialogActions } from '@/components/ui/modal-layer';
import { listTreadmillChoices } from '@/lib/bluetooth/listDevices';
import type { DeviceIdentity } from '@/lib/bluetooth/types';
import { useDeviceScan } from '@/lib/hooks/useDeviceScan';
import { useRuntime } from '@/lib/hooks/useRuntime';

interface TreadmillPickerProps {
  onSelect: (treadmill: DeviceIdentity) => void;
  onSkip: () => void;
  onClose: () => void;
}

export function TreadmillPicker({ onSelect, onSkip, onClose }: TreadmillPickerProps): ReactElement {
  const treadmills = listTreadmillChoices(useDeviceScan());
  const bluetoothState = useStore(useRuntime().devices.connections, (state) => state.bluetoothState);

  function openDevices(): void {
    onClose();
    router.navigate('/devices');
  }

  return (
    <Dialog title="Which treadmill?" description="Pick the one you’re on. The nearest comes first." onClose={onClose}>
      {bluetoothState === 'poweredOn' ? (
        <ListSection>
          {treadmills.map((entry) => (
            <DeviceRow key={entry.id} entry={entry} onPress={() => onSelect(entry)} />
          ))}
        </ListSection>
      ) : (
        <BluetoothPrompt state={bluetoothState} />
      )}
      <DialogActions>
        <Button className="grow" variant="outline" label="Cancel" onPress={onClose} />
        <Button className="grow" variant="outline" label="Another treadmill" onPress={openDevices} />
      </DialogActions>
      <Button variant="link" label="Start without a treadmill" onPress={onSkip} />
    </Dialog>
  );
}
