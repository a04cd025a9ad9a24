import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Spinner } from '@/components/ui/spinner';
import { Heading, Text } from '@/components/ui/text';
import type { ScanFailure } from '@/lib/bluetooth/BleTransport';
import { useRuntime } from '@/lib/hooks/useRuntime';

const FAILURE_MESSAGES: Record<ScanFailure, string> = {
  failed: 'Try again in a moment. If it keeps happening, turn Bluetooth off and on.',
  locationOff:
    'This phone finds Bluetooth devices only while Location is on. Turn it on, then try again. Stillmile never reads your location.',
};

export function ScanStatus(): ReactElement {
  const { scanner } = useRuntime().devices;
  const status = useStore(scanner.state, (state) => state.status);
  if (status === 'failed' || status === 'locationOff') {
    return (
      <Card role="alert" aria-live="polite" className="border-warning">
        <Heading>Couldn’t look for devices</Heading>
        <Text variant="muted">{FAILURE_MESSAGES[status]}</Text>
        <Button label="Retry" onPress={() => scanner.resumeScan()} />
      </Card>
    );
  }
  return (
    <View role="status" className="flex-row items-center gap-2">
      <Spinner />
      <Text variant="muted" className="shrink">
        Looking for devices nearby…
      </Text>
    </View>
  );
}
