import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Heading, Text } from './text';

interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  description: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** An empty, locked or blocked state. */
export function StateMessage({ icon, title, description, children }: StateMessageProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 px-2 py-2">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-muted">
        <Icon as={icon} color="accentText" size={28} />
      </View>
      <Heading className="text-center text-xl">{title}</Heading>
      <Text className="max-w-[440px] text-center text-muted-foreground">{description}</Text>
      <View className="min-w-40 max-w-full gap-3 pt-1">{children}</View>
    </View>
  );
}

interface ErrorMessageProps {
  title: string;
  description: string;
  onRetry: () => void;
}

export function ErrorMessage({ onRetry, ...text }: ErrorMessageProps): ReactElement {
  return (
    <StateMessage icon={TriangleAlert} {...text}>
      <Button label="Retry" onPress={() => onRetry()} />
    </StateMessage>
  );
}

export function LoadingMessage({ label }: { label: string }): ReactElement {
  return (
    <View role="status" className="grow flex-row items-center justify-center gap-3 py-8">
      <Spinner />
      <Text variant="muted" className="shrink">
        {label}
      </Text>
    </View>
  );
}
