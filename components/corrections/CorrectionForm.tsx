import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { type TextInputProps, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { formatWorkoutStats } from '@/components/history/formatWorkoutStats';
import { DiscardChangesGuard } from '@/components/shell/DiscardChanges';
import { BackButton, navigateBack } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { SectionCard } from '@/components/summary/SectionCard';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { ListSection, SwitchRow } from '@/components/ui/list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StatGrid } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import {
  computeIdleDurationSec,
  createCorrectionInput,
  evaluateCorrectionForm,
} from '@/lib/corrections/correctionForm';
import { formatDistance, formatDuration, joinQuantity } from '@/lib/format/quantities';
import { useCorrectWorkout } from '@/lib/hooks/useCorrections';
import { useSystemState, useUnits } from '@/lib/hooks/useRuntime';
import type { Sample, Workout } from '@/lib/workout/types';

export const CORRECTION_TITLE = 'Correct workout';

const SPORT_OPTIONS = [
  { value: 'run', label: 'Run' },
  { value: 'walk', label: 'Walk' },
] as const;
const TRIM_FIELDS = [
  { name: 'startTrim', label: 'Trim from start' },
  { name: 'endTrim', label: 'Trim from end' },
] as const;
/** With less room, the trim fields stack. */
const MIN_TRIM_FIELD_WIDTH_DP = 128;
/** Text on the way to a valid value, such as `0.` or `1:02:`. Its error waits for Save. */
const INCOMPLETE_TEXT_PATTERN = /^[0.,]{1,3}$|:$/;

export function CorrectionForm({ workout, samples }: { workout: Workout; samples: Sample[] }): ReactElement {
  const units = useUnits();
  const fontScale = useSystemState((state) => state.fontScale);
  const [initialInput] = useState(() => createCorrectionInput(workout, samples));
  const [input, setInput] = useState(initialInput);
  const [isRejected, setIsRejected] = useState(false);
  const { mutate: saveCorrection, isPending, isSuccess, isError } = useCorrectWorkout(workout.id);
  const { errors, distanceText, recordedDistanceM, result } = useMemo(
    () => evaluateCorrectionForm(workout, samples, input, units),
    [workout, samples, input, units],
  );

  // In an effect, so that the guard has seen the save.
  useEffect(() => {
    if (isSuccess) navigateBack();
  }, [isSuccess]);

  function submitForm(): void {
    setIsRejected(!result);
    if (result) saveCorrection(result.values);
  }

  function getFieldProps(name: keyof typeof errors): TextInputProps & { error: string | null } {
    const isIncomplete = INCOMPLETE_TEXT_PATTERN.test(input[`${name}Text`] ?? '');
    return {
      error: isIncomplete && !isRejected ? null : errors[name],
      maxLength: 16,
      returnKeyType: 'done',
      selectTextOnFocus: true,
      onChangeText: (text) => setInput({ ...input, [`${name}Text`]: text }),
    };
  }

  // The field with the error may be scrolled out of view.
  const failureText = result
    ? isError && 'Couldn’t save the correction. Free some storage and try again.'
    : isRejected && `Not saved. Check the ${errors.startTrim || errors.endTrim ? 'trim' : 'distance'}.`;

  return (
    <Screen
      title={CORRECTION_TITLE}
      leading={<BackButton />}
      footer={
        <>
          {failureText && <ErrorText className="w-full">{failureText}</ErrorText>}
          <Button className="grow" label="Save correction" isBusy={isPending} onPress={submitForm} />
        </>
      }
    >
      <SegmentedControl
        label="Sport"
        options={SPORT_OPTIONS}
        value={input.sport}
        onChange={(sport) => setInput({ ...input, sport })}
      />
      {workout.idleRanges.length > 0 && (
        <ListSection>
          <SwitchRow
            label="Count idle time"
            description={`Adds ${formatDuration(computeIdleDurationSec(workout, samples)).spoken} in which Stillmile saw no movement. Then trim it, and enter the console’s distance.`}
            isOn={input.countsIdleTime}
            onChange={(countsIdleTime) => setInput({ ...input, countsIdleTime })}
          />
        </ListSection>
      )}
      <View className="gap-1.5">
        <View className="flex-row flex-wrap gap-4">
          {TRIM_FIELDS.map(({ name, label }) => (
            <View key={name} className="shrink grow" style={{ flexBasis: MIN_TRIM_FIELD_WIDTH_DP * fontScale }}>
              <TextField
                {...getFieldProps(name)}
                label={label}
                placeholder="0:00"
                value={input[`${name}Text`]}
                // No number pad has a colon. Android shows its text keyboard for this type.
                keyboardType="numbers-and-punctuation"
                autoCorrect={false}
              />
            </View>
          ))}
        </View>
        <Text variant="muted">The time to cut off, like 2:30, or 5 for five minutes.</Text>
      </View>
      <TextField
        {...getFieldProps('distance')}
        label="Distance"
        value={distanceText}
        suffix={units}
        inputMode="decimal"
        hint={`What the console showed for the part you keep. Recorded: ${
          recordedDistanceM > 0 ? joinQuantity(formatDistance(recordedDistanceM, units)) : 'no distance'
        }.`}
      />
      <SectionCard title="After this correction">
        {result ? (
          <StatGrid stats={Object.values(formatWorkoutStats(result.preview, units))} />
        ) : (
          <Text variant="muted">Check the fields above to see the new totals.</Text>
        )}
      </SectionCard>
      <Text variant="muted">The recording is kept, so you can always restore the original.</Text>
      <DiscardChangesGuard hasChanges={!isSuccess && !shallow(input, initialInput)} />
    </Screen>
  );
}
