import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { ProGate, ProSaveButton } from '@/components/billing/ProGate';
import { DiscardChangesGuard } from '@/components/shell/DiscardChanges';
import { BackButton, navigateBack } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/button';
import { ListSection } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useIsUnlocked, useRuntime } from '@/lib/hooks/useRuntime';
import { describeZoneRange, parseZoneBounds } from '@/lib/settings/zoneBounds';
import { ZONE_COLOR_TOKENS } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';
import { DEFAULT_ZONE_BOUNDS } from '@/lib/workout/zones';

import { useSaveSettings } from './useSaveSettings';

const TITLE = 'Heart-rate zones';

function ZonesForm(): ReactElement {
  const { maxHr, zoneBounds } = useStore(useRuntime().settings);
  const saveSettings = useSaveSettings();
  const isUnlocked = useIsUnlocked('customZones');
  const palette = usePalette();
  const [texts, setTexts] = useState(zoneBounds.map(String));
  const [status, setStatus] = useState<'editing' | 'rejected' | 'saved'>('editing');
  const { bounds, fields } = parseZoneBounds(texts);
  const invalidIndex = status === 'rejected' ? fields.findIndex(({ error }) => error !== null) : -1;

  // In an effect, so that the guard has seen the saved bounds.
  useEffect(() => {
    if (status === 'saved') navigateBack();
  }, [status]);

  async function submitForm(): Promise<void> {
    if (!bounds) setStatus('rejected');
    else if (await saveSettings({ zoneBounds: bounds })) setStatus('saved');
  }

  return (
    <Screen
      title={TITLE}
      leading={<BackButton />}
      footer={
        <>
          {/* The field with the error may be scrolled out of view. */}
          {invalidIndex >= 0 && (
            <Text variant="error" className="w-full">{`Not saved. Check zone ${invalidIndex + 1}.`}</Text>
          )}
          <ProSaveButton feature="customZones" onPress={submitForm} />
        </>
      }
    >
      <Text variant="muted">
        {`Each zone starts at a percentage of your maximum heart rate, ${maxHr} bpm. A change applies from your next workout.`}
      </Text>
      <ListSection>
        {fields.map(({ error }, index) => (
          <View key={index} className="flex-row gap-3 border-t border-border px-4 py-2">
            <View className="w-1.5 rounded-full" style={{ backgroundColor: palette[ZONE_COLOR_TOKENS[index + 1]] }} />
            <TextField
              className="flex-1"
              label={`Zone ${index + 1} starts at`}
              suffix="%"
              hint={describeZoneRange(fields, index, maxHr)}
              inputMode="numeric"
              selectTextOnFocus
              value={texts[index]}
              error={status === 'rejected' ? error : null}
              onChangeText={(text) => setTexts(texts.map((other, otherIndex) => (otherIndex === index ? text : other)))}
              onSubmitEditing={isUnlocked ? submitForm : undefined}
            />
          </View>
        ))}
      </ListSection>
      <Button variant="outline" label="Reset to default" onPress={() => setTexts(DEFAULT_ZONE_BOUNDS.map(String))} />
      <DiscardChangesGuard hasChanges={!shallow(bounds, zoneBounds)} />
    </Screen>
  );
}

export function ZonesScreen(): ReactElement {
  return (
    <ProGate isForm feature="customZones" title={TITLE}>
      <ZonesForm />
    </ProGate>
  );
}
