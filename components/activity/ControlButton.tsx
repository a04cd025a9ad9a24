import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { SizedText } from '@/components/tiles/SizedText';
import { getButtonClasses } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { mergeClasses } from '@/lib/theme/mergeClasses';

/** The width of "Resume", the longest label. */
const LABEL_WIDTH_EM = 4;
const ICON_WIDTH_DP = 32;
const HORIZONTAL_PADDING_DP = 8;

export interface ControlSize {
  width: number;
  textScale: number;
}

interface ControlButtonProps extends ControlSize, Omit<PressableProps, 'children'> {
  label: string;
  caption?: string;
  icon: LucideIcon;
  variant: 'primary' | 'secondary' | 'outline';
  /** Drawn behind the label. */
  children?: ReactNode;
}

/** A large button whose label is fitted to `width`; the icon gives way first. */
export function ControlButton({
  label,
  caption,
  icon,
  variant,
  width,
  textScale,
  children,
  ...props
}: ControlButtonProps): ReactElement {
  const fontSize = Math.min(18 * textScale, (width - HORIZONTAL_PADDING_DP) / LABEL_WIDTH_EM);
  const isPrimary = variant === 'primary';
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClasses(
        getButtonClasses({ variant, size: 'large' }),
        'flex-1 select-none gap-1.5 overflow-hidden p-0',
        props.disabled && 'opacity-50',
      )}
      {...props}
    >
      {children}
      {width >= fontSize * LABEL_WIDTH_EM + ICON_WIDTH_DP && (
        <Icon as={icon} color={isPrimary ? 'primaryForeground' : 'foreground'} />
      )}
      <View className="items-center">
        <SizedText
          fontSize={fontSize}
          className={mergeClasses('font-semibold', isPrimary && 'text-primary-foreground')}
        >
          {label}
        </SizedText>
        {caption !== undefined && <SizedText fontSize={(fontSize * 2) / 3}>{caption}</SizedText>}
      </View>
    </Pressable>
  );
}
