import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

export const getTextClasses = cva('text-foreground', {
  variants: {
    variant: {
      body: 'text-base',
      muted: 'text-sm text-muted-foreground',
      caption: 'text-xs text-muted-foreground',
      error: 'text-sm text-destructive-text',
      strong: 'text-base font-semibold',
      heading: 'text-lg font-semibold',
      title: 'text-2xl font-bold',
    },
  },
  defaultVariants: { variant: 'body' },
});

export type TextProps = NativeTextProps & VariantProps<typeof getTextClasses> & { isTabular?: boolean };

export function Text({ variant, isTabular, className, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      className={mergeClasses(getTextClasses({ variant }), className)}
      style={isTabular ? [{ fontVariant: ['tabular-nums'] }, style] : style}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: number }): ReactElement {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}
