import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, type IconButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

/** A screen opened by a link has no history, and leads to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton(props: Partial<IconButtonProps>): ReactElement {
  return <IconButton label="Back" icon={ChevronLeft} onPress={navigateBack} {...props} />;
}

export interface HeaderProps {
  title: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, leading, trailing }: HeaderProps): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center border-b border-border px-1">
      <View className="min-w-12">{leading}</View>
      <View accessible role="heading" aria-level={1} className="flex-1 items-center py-1">
        {typeof title === 'string' ? (
          <Text variant="heading" className="max-w-full text-center">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View className="min-w-12 items-end">{trailing}</View>
    </View>
  );
}
