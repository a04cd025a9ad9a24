import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListSection } from '@/components/ui/list';

import { FieldSelector, type PanelProps, PanelRow } from './controls';

const FAST_FORWARD_STEPS = [
  { label: '1 min', durationSec: 60 },
  { label: '10 min', durationSec: 600 },
  { label: '1 hour', durationSec: 3600 },
];

const TIME_SCALES = [0, 1, 10, 60].map((value) => ({ value, label: value === 0 ? 'Stopped' : `${value}×` }));

export function TimePanel({ simulator }: PanelProps): ReactElement {
  return (
    <ListSection title="Clock">
      <PanelRow label="Fast-forward">
        <View className="flex-row flex-wrap gap-2">
          {FAST_FORWARD_STEPS.map(({ label, durationSec }) => (
            <Button
              key={label}
              className="grow"
              variant="outline"
              label={label}
              aria-label={`Fast-forward ${label}`}
              onPress={() => simulator.fastForward(durationSec)}
            />
          ))}
        </View>
      </PanelRow>
      <FieldSelector simulator={simulator} field="timeScale" label="Clock rate" options={TIME_SCALES} />
    </ListSection>
  );
}
