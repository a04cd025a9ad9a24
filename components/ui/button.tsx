import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { ColorToken } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

const CONTENT_COLORS = {
  primary: 'primaryForeground',
  secondary: 'foreground',
  outline: 'foreground',
  destructive: 'primaryForeground',
  destructiveOutline: 'destructiveText',
  link: 'accentText',
} satisfies Record<string, ColorToken>;

export const getButtonClasses = cva(
  'flex-row items-center justify-center gap-2 rounded-md px-4 py-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        secondary: 'bg-muted',
        outline: 'border border-border bg-card',
        destructive: 'bg-destructive',
        destructiveOutline: 'border border-border bg-card',
        link: 'min-w-12 px-0',
      },
      size: { default: 'min-h-12', large: 'min-h-16' },
    },
  },
);

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'default' | 'large';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'default',
  isBusy,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const color = CONTENT_COLORS[variant];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={mergeClasses(getButtonClasses({ variant, size }), 'max-w-full', disabled && 'opacity-50', className)}
      {...props}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon as={icon} color={color} />}
      <Text
        variant={size === 'large' ? 'heading' : 'strong'}
        className="shrink text-center"
        style={{ color: palette[color] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  /** The accessible name. */
  label: string;
  icon: LucideIcon;
  color?: ColorToken;
}

export function IconButton({ label, icon, color, className, ...props }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClasses(
        'h-12 w-12 items-center justify-center rounded-md active:opacity-50',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon as={icon} color={color} size={24} />
    </Pressable>
  );
}
