import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './Header';

/** Limits the line length in landscape and on tablets. */
export const CONTENT_WIDTH_CLASSES = 'w-full max-w-[680px] self-center';

export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`${CONTENT_WIDTH_CLASSES} grow gap-4 p-4`}
    >
      {children}
    </ScrollView>
  );
}

interface ScreenProps extends HeaderProps {
  /** False for a screen that brings its own list or fills the display. */
  isScrollable?: boolean;
  /** True above the tab bar, which covers the bottom inset itself. */
  isTab?: boolean;
  /** Buttons that stay visible under the content. Give each `className="grow"`. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ isScrollable = true, isTab, footer, children, ...header }: ScreenProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: isTab ? 0 : bottom, paddingLeft: left }}
    >
      <Header {...header} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {isScrollable ? <ScrollContent>{children}</ScrollContent> : children}
        {footer && (
          <View className="border-t border-border">
            <View className={`${CONTENT_WIDTH_CLASSES} flex-row flex-wrap gap-3 px-4 py-3`}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
