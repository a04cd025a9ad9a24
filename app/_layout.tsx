import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LaunchGate } from '@/components/shell/LaunchGate';
import { RenderErrorScreen, RouteErrorScreen } from '@/components/shell/RenderErrorScreen';
import { ModalHost } from '@/components/ui/modal-layer';
import { ToastProvider } from '@/components/ui/toast';
import { useSystemState } from '@/lib/hooks/useRuntime';
import { usePalette } from '@/lib/theme/usePalette';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: RouteErrorScreen };
/** Covers what renders outside the routes: dialogs, toasts and the tab bar. */
export const ErrorBoundary = RenderErrorScreen;

export default function RootLayout(): ReactElement {
  const palette = usePalette();
  const isReducedMotionEnabled = useSystemState((state) => state.isReducedMotionEnabled);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
      <StatusBar style="auto" />
      <ToastProvider>
        <ModalHost>
          <Stack
            screenLayout={({ children }) => <LaunchGate>{children}</LaunchGate>}
            screenOptions={{
              headerShown: false,
              animation: isReducedMotionEnabled ? 'none' : 'default',
              // The iOS 26 default takes every rightward drag as Back, also on Activity's pager and on a chart.
              fullScreenGestureEnabled: false,
              contentStyle: { backgroundColor: palette.background },
            }}
          />
        </ModalHost>
      </ToastProvider>
    </GestureHandlerRootView>
  );
}
