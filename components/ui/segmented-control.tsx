import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

import { Text } from './text';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Beside a label. Unlike CSS, Yoga stretches a container to the whole row when its children grow. */
  isInline?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  isInline,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="max-w-full flex-row flex-wrap rounded-lg bg-muted">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClasses('max-w-full p-1 active:opacity-70', !isInline && 'grow')}
          >
            <View
              className={mergeClasses(
                'min-h-10 min-w-10 justify-center rounded-md',
                options.length > 3 ? 'px-1.5' : 'px-3',
                isSelected ? 'bg-background' : 'bg-muted',
              )}
            >
              <Text
                variant="muted"
                className={mergeClasses('text-center font-semibold', isSelected && 'text-foreground')}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
