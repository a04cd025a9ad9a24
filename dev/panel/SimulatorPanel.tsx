import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { CONTENT_WIDTH_CLASSES } from '@/components/shell/Screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';

import { BillingPanel } from './BillingPanel';
import type { PanelProps } from './controls';
import { ConnectionPanel, ConsolePanel, TreadmillModelPanel } from './DevicePanels';
import { ExportPanel } from './ExportPanel';
import { HistoryPanel } from './HistoryPanel';
import { LockScreenPanel } from './LockScreenPanel';
import { PhonePanel } from './PhonePanel';
import { TimePanel } from './TimePanel';
import { TraceFilePanel, TracePlaybackPanel } from './TracePanels';
import { TvPanel } from './TvPanel';

function PairingHint({ simulator }: PanelProps): ReactNode {
  const isPaired = useStore(simulator.runtime.devices.connections, ({ treadmill }) => treadmill !== null);
  if (isPaired) return null;
  return (
    <Card className="border-primary">
      <Text variant="muted">
        A treadmill and a chest strap are running nearby. Connect them on the app’s Devices screen, or here, then start
        a workout.
      </Text>
      <Button variant="secondary" label="Pair both devices" onPress={() => simulator.pairDevices()} />
    </Card>
  );
}

export function DisplayPanels({ simulator }: PanelProps): ReactElement {
  return (
    <>
      <TvPanel simulator={simulator} />
      <LockScreenPanel simulator={simulator} />
    </>
  );
}

interface SimulatorPanelProps extends PanelProps {
  /** False when the TV and the lock screen have a column of their own. */
  hasDisplays: boolean;
  action: ReactNode;
}

export function SimulatorPanel({ simulator, hasDisplays, action }: SimulatorPanelProps): ReactElement {
  const isTracePlaying = useStore(simulator.store, ({ playback }) => playback !== null);
  return (
    // An open dialog in the app disables pointer events on the whole document.
    <View role="complementary" aria-label="Simulator" className="pointer-events-auto flex-1 bg-background">
      <View className="flex-row flex-wrap items-center justify-between border-b border-border px-4 py-2">
        <Heading>Simulator</Heading>
        {action}
      </View>
      <TracePlaybackPanel simulator={simulator} />
      <ScrollView contentContainerClassName={`${CONTENT_WIDTH_CLASSES} gap-6 p-4`}>
        {!isTracePlaying && (
          <>
            <PairingHint simulator={simulator} />
            <ConsolePanel simulator={simulator} />
          </>
        )}
        <TimePanel simulator={simulator} />
        {!isTracePlaying && (
          <>
            <ConnectionPanel simulator={simulator} />
            <TreadmillModelPanel simulator={simulator} />
            <TraceFilePanel simulator={simulator} />
          </>
        )}
        {hasDisplays && <DisplayPanels simulator={simulator} />}
        <HistoryPanel simulator={simulator} />
        <PhonePanel simulator={simulator} />
        <BillingPanel simulator={simulator} />
        <ExportPanel simulator={simulator} />
      </ScrollView>
    </View>
  );
}
