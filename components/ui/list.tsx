import * as SwitchPrimitive from '@rn-primitives/switch';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

import { Icon } from './icon';
import { Heading, Text } from './text';

export const LIST_ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 border-t border-border px-4 py-2';

export function ListSection({
  title,
  footer,
  children,
}: {
  title?: string;
  footer?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && <Heading variant="strong">{title}</Heading>}
      <View className="overflow-hidden rounded-lg border border-border bg-card">
        {/* Every row has a top border; the negative margin hides the first one. */}
        <View className="-mt-px">{children}</View>
      </View>
      {footer !== undefined && <Text variant="muted">{footer}</Text>}
    </View>
  );
}

interface RowTextProps {
  label: string;
  description?: string;
  value?: string;
  /** A control that sits beside the label, or under it when space is short. */
  children?: ReactNode;
}

function RowText({ label, description, value, children }: RowTextProps): ReactElement {
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="shrink">{label}</Text>
        {value !== undefined && (
          <Text variant="muted" className="shrink">
            {value}
          </Text>
        )}
        {children}
      </View>
      {description !== undefined && <Text variant="muted">{description}</Text>}
    </View>
  );
}

export interface ListRowProps extends RowTextProps {
  onPress?: () => void;
  trailingIcon?: LucideIcon;
  'aria-label'?: string;
}

export function ListRow({
  onPress,
  trailingIcon = ChevronRight,
  'aria-label': accessibleName,
  ...text
}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={LIST_ROW_CLASSES}>
        <RowText {...text} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={onPress}
      className={`${LIST_ROW_CLASSES} active:bg-muted`}
    >
      <RowText {...text} />
      <Icon as={trailingIcon} color="mutedForeground" />
    </Pressable>
  );
}

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <SwitchPrimitive.Root
      aria-label={label}
      accessibilityHint={description}
      checked={isOn}
      onCheckedChange={onChange}
      className={`${LIST_ROW_CLASSES} active:bg-muted`}
    >
      <RowText label={label} description={description} />
      <View
        className={mergeClasses(
          'h-7 w-12 justify-center rounded-full px-1',
          isOn ? 'items-end bg-primary' : 'items-start bg-input',
        )}
      >
        <SwitchPrimitive.Thumb className="h-5 w-5 rounded-full bg-primary-foreground" />
      </View>
    </SwitchPrimitive.Root>
  );
}
