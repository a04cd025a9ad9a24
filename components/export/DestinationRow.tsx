import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useRuntime, useSystemState } from '@/lib/hooks/useRuntime';
import type { ColorToken } from '@/lib/theme/palette';

import type { ExportDescription } from './describeExport';

/** With less room beside the button, the button wraps under the text. */
const MIN_TEXT_WIDTH_DP = 112;

const STATE_ICONS: Partial<Record<ExportDescription['state'] | 'outdated', { as: LucideIcon; color: ColorToken }>> = {
  held: { as: Clock, color: 'mutedForeground' },
  waiting: { as: Clock, color: 'mutedForeground' },
  sent: { as: CircleCheck, color: 'success' },
  outdated: { as: CircleAlert, color: 'mutedForeground' },
  failed: { as: CircleAlert, color: 'destructiveText' },
};

interface DestinationRowProps {
  name: string;
  description: ExportDescription;
  /** Shown under the hint. */
  link?: ReactNode;
  /** The row's button. */
  children: ReactNode;
}

export function DestinationRow({ name, description, link, children }: DestinationRowProps): ReactElement {
  const { system } = useRuntime().services;
  const fontScale = useSystemState((systemState) => systemState.fontScale);
  const { state, text, hint, isOutdated } = description;
  const icon = STATE_ICONS[isOutdated ? 'outdated' : state];
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) system.announceMessage(`${name}: ${text}`);
    previousText.current = text;
  }, [name, system, text]);

  return (
    <View role="group" aria-label={name} className="gap-1 border-t border-border px-4 py-3">
      <View className="min-h-12 flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View className="shrink grow" style={{ flexBasis: MIN_TEXT_WIDTH_DP * fontScale }}>
          <Text>{name}</Text>
          <View className="flex-row items-center gap-1.5">
            {icon && <Icon {...icon} size={16} />}
            <Text variant={state === 'failed' ? 'error' : 'muted'} className="shrink">
              {text}
            </Text>
          </View>
        </View>
        {children}
      </View>
      {hint !== undefined && <Text variant="muted">{hint}</Text>}
      {link}
    </View>
  );
}
