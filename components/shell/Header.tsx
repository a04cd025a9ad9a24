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
  /** A control that shares the centre with the title, which moves to the left. */
  accessory?: ReactNode;
}

export function Header({ title, leading, trailing, accessory }: HeaderProps): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center justify-between border-b border-border px-1">
      <View className="min-w-12">{leading}</View>
      <View className="max-w-[648px] flex-1 flex-row items-center gap-3 py-1">
        <View
          accessible
          role="heading"
          aria-level={1}
          className={accessory ? 'grow items-start' : 'flex-1 items-center'}
        >
          {typeof title === 'string' ? (
            <Text variant="heading" className="max-w-full text-center leading-6">
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {accessory && <View className="grow">{accessory}</View>}
      </View>
      <View className="min-w-12 items-end">{trailing}</View>
    </View>
  );
}
