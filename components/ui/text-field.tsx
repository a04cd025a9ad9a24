import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';
import { usePalette } from '@/lib/theme/usePalette';

import { ErrorText } from './error-text';
import { Text } from './text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Text after the input, such as a unit. */
  suffix?: string;
  hint?: string;
  error?: string | null;
}

export function TextField({ label, suffix, hint, error, className, ...props }: TextFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <Text aria-hidden className="text-sm font-semibold">
        {label}
      </Text>
      <View className="flex-row items-center gap-3">
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.mutedForeground}
          // As a class, it loses to Tailwind's base style, which turns an empty field's caret light grey.
          style={{ color: palette.foreground }}
          className={mergeClasses(
            // `text-base` adds a line height, which iOS puts wholly above a field's text.
            'min-h-12 min-w-0 flex-1 rounded-md border bg-background px-3 py-2 text-[1rem]',
            error ? 'border-destructive-text' : 'border-input',
          )}
          {...props}
        />
        {suffix !== undefined && <Text variant="muted">{suffix}</Text>}
      </View>
      {error ? <ErrorText>{error}</ErrorText> : hint !== undefined && <Text variant="muted">{hint}</Text>}
    </View>
  );
}
