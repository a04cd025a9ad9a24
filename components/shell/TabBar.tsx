import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RunningWorkoutBar } from '@/components/activity/RunningWorkoutBar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';

/** From this width each label sits beside its icon, which saves height in landscape. */
const MIN_INLINE_WIDTH_DP = 540;

const TABS = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'history', label: 'History', icon: History },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];

/** iOS has no trait for `tab`, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarProps {
  activeRouteName: string;
  onSelect: (routeName: string) => void;
}

export function TabBar({ activeRouteName, onSelect }: TabBarProps): ReactElement {
  const { right, bottom, left } = useSafeAreaInsets();
  const [size, handleLayout] = useMeasuredSize();
  const tabClasses = size && size.width >= MIN_INLINE_WIDTH_DP ? 'min-h-12 flex-row gap-2' : 'min-h-[60px] gap-0.5';
  return (
    <View
      role="navigation"
      className="bg-background"
      style={{ paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <RunningWorkoutBar />
      <View role="tablist" className="flex-row border-t border-border" onLayout={handleLayout}>
        {TABS.map(({ routeName, label, icon }) => {
          const isActive = routeName === activeRouteName;
          return (
            <Pressable
              key={routeName}
              role={TAB_ROLE}
              aria-selected={isActive}
              onPress={() => onSelect(routeName)}
              className={`flex-1 items-center justify-center py-1 active:opacity-60 ${tabClasses}`}
            >
              <Icon as={icon} size={24} color={isActive ? 'accentText' : 'mutedForeground'} />
              <Text
                variant="caption"
                maxFontSizeMultiplier={2}
                className={isActive ? 'font-semibold text-accent-text' : undefined}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
