import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListSection, SwitchRow } from '@/components/ui/list';
import { SegmentedControl } from '@/components/ui/segmented-control';

import { FieldSwitch, type PanelProps, PanelRow } from './controls';
import { setFontScale } from '../simulator/browser';

const FONT_SCALES = [1, 1.25, 1.5, 2].map((value) => ({ value, label: `${value * 100}%` }));

export function PhonePanel({ simulator }: PanelProps): ReactElement {
  const { state } = simulator.services.system;
  const { isForeground, isScreenReaderEnabled, fontScale } = useStore(state);
  return (
    <ListSection
      title="Phone"
      footer="Reloading the page force-quits the app. Dark mode and reduced motion follow the browser."
    >
      <SwitchRow
        label="App in background"
        isOn={!isForeground}
        onChange={(isOn) => state.setState({ isForeground: !isOn })}
      />
      <SwitchRow
        label="Screen reader"
        isOn={isScreenReaderEnabled}
        onChange={(isOn) => state.setState({ isScreenReaderEnabled: isOn })}
      />
      <FieldSwitch simulator={simulator} field="isDiskFull" label="Disk full" description="Every write fails" />
      <PanelRow label="Text size">
        <SegmentedControl label="Text size" options={FONT_SCALES} value={fontScale} onChange={setFontScale} />
      </PanelRow>
    </ListSection>
  );
}
