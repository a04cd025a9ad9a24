import X from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '@/lib/hooks/useRuntime';

import { IconButton } from './button';
import { Text } from './text';

const TOAST_TIMEOUT_MS = 6000;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useRuntime().services;
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    system.announceMessage(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [system, toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          role="alert"
          pointerEvents="box-none"
          className="absolute items-center"
          style={{ top: insets.top + 68, left: insets.left + 16, right: insets.right + 16 }}
        >
          <View className="w-full max-w-[440px] flex-row items-center rounded-lg bg-foreground py-1 pl-4">
            <Text className="flex-1 py-2 text-sm text-background">{toast.message}</Text>
            <IconButton label="Dismiss message" icon={X} color="background" onPress={() => setToast(null)} />
          </View>
        </View>
      )}
    </ToastContext>
  );
}
