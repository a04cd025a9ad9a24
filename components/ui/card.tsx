import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/mergeClasses';

export const CARD_CLASSES = 'gap-3 rounded-lg border border-border bg-card p-4';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={mergeClasses(CARD_CLASSES, className)} {...props} />;
}
