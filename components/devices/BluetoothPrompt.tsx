import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { LoadingMessage, StateMessage } from '@/components/ui/state-message';
import type { BluetoothState } from '@/lib/bluetooth/BleTransport';
import { useRuntime } from '@/lib/hooks/useRuntime';

const PERMISSION_NAME = Platform.OS === 'android' ? 'Nearby devices (Location on Android 11 and older)' : 'Bluetooth';

export function BluetoothPrompt({ state }: { state: Exclude<BluetoothState, 'poweredOn'> }): ReactElement {
  const { system } = useRuntime().services;
  switch (state) {
    case 'unknown':
      return <LoadingMessage label="Waiting for Bluetooth…" />;
    case 'unauthorized':
      return (
        <StateMessage
          icon={Bluetooth}
          title="Allow Bluetooth"
          description={`Stillmile needs it to find your treadmill and heart-rate monitor. Allow ${PERMISSION_NAME} in your phone’s settings, then come back.`}
        >
          <Button label="Open settings" onPress={() => system.openSettings()} />
        </StateMessage>
      );
    case 'poweredOff':
      return (
        <StateMessage
          icon={BluetoothOff}
          title="Bluetooth is off"
          description="Turn on Bluetooth in your phone’s settings. Your devices will then show up here."
        />
      );
    case 'unsupported':
      return (
        <StateMessage
          icon={BluetoothOff}
          title="Bluetooth isn’t available"
          description="This phone doesn’t support Bluetooth Low Energy, which treadmills and heart-rate monitors use. You can still time a workout from Home."
        />
      );
  }
}
