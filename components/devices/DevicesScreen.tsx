import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BackButton } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/button';
import { Heading, Text } from '@/components/ui/text';
import type { DeviceEntry } from '@/lib/bluetooth/listDevices';
import type { AdvertisedKind } from '@/lib/bluetooth/types';
import { useDeviceScan } from '@/lib/hooks/useDeviceScan';
import { useRuntime } from '@/lib/hooks/useRuntime';

import { BluetoothPrompt } from './BluetoothPrompt';
import { ConnectionLogButton } from './ConnectionLogButton';
import { DeviceCard } from './DeviceCard';
import { SCAN_HELP_TITLE, ScanHelp } from './ScanHelp';
import { ScanStatus } from './ScanStatus';

const SECTION_TITLES: Record<AdvertisedKind, string> = {
  treadmill: 'Treadmills',
  hr: 'Heart-rate monitors',
  unknown: 'Other devices',
};

function DeviceSection({ kind, entries }: { kind: AdvertisedKind; entries: DeviceEntry[] }): ReactElement {
  const isSettled = useStore(useRuntime().devices.scanner.state, (state) => state.isSettled);
  const sectionEntries = entries.filter((entry) => entry.kind === kind);
  return (
    <View role="group" aria-label={SECTION_TITLES[kind]} className="gap-3">
      <Heading>{SECTION_TITLES[kind]}</Heading>
      {sectionEntries.map((entry) => (
        <DeviceCard key={entry.id} entry={entry} />
      ))}
      {sectionEntries.length === 0 && (
        <View className="min-h-16 justify-center rounded-lg border border-dashed border-border px-4 py-3">
          <Text variant="muted">{isSettled ? `No ${SECTION_TITLES[kind].toLowerCase()} found` : 'None yet'}</Text>
        </View>
      )}
    </View>
  );
}

export function DevicesScreen(): ReactElement {
  const { connections, scanner } = useRuntime().devices;
  const [isUnfiltered, setIsUnfiltered] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const entries = useDeviceScan(isUnfiltered);
  const bluetoothState = useStore(connections, (state) => state.bluetoothState);
  const isSettled = useStore(scanner.state, (state) => state.isSettled);
  const hasNearbyTreadmill = entries.some(({ kind, isNearby }) => kind === 'treadmill' && isNearby);
  if (isSettled && !hasNearbyTreadmill && !isHelpOpen) setIsHelpOpen(true);

  return (
    <Screen title="Devices" leading={<BackButton />}>
      {bluetoothState === 'poweredOn' ? (
        <>
          <ScanStatus />
          <DeviceSection kind="treadmill" entries={entries} />
          <DeviceSection kind="hr" entries={entries} />
          {isHelpOpen ? (
            <ScanHelp isUnfiltered={isUnfiltered} onChange={setIsUnfiltered} />
          ) : (
            <Button variant="link" className="self-start" label={SCAN_HELP_TITLE} onPress={() => setIsHelpOpen(true)} />
          )}
          {isUnfiltered && <DeviceSection kind="unknown" entries={entries} />}
        </>
      ) : (
        <BluetoothPrompt state={bluetoothState} />
      )}
      <ConnectionLogButton />
    </Screen>
  );
}
