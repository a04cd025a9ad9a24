import { router, useLocalSearchParams } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { type ReactElement, useState } from 'react';

import { ProGate } from '@/components/billing/ProGate';
import { BackButton } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { canAddLayout, createDraftLayout, createDraftTvLayout } from '@/lib/layouts/editLayouts';
import { MAX_CUSTOM_LAYOUT_COUNT, type ScreenLayout } from '@/lib/layouts/screenLayout';
import type { Runtime } from '@/lib/runtime/createRuntime';

import { LayoutEditor } from './LayoutEditor';

const LIMIT_TEXT = {
  title: `You have ${MAX_CUSTOM_LAYOUT_COUNT} screens already`,
  description: 'To add another, delete one first.',
};
const NOT_FOUND_TEXT = { title: 'This screen isn’t here', description: 'It may have been deleted.' };

/** `routeId` is `new`, `tv` or a custom layout's id. */
function loadInitialLayout({ layouts, services }: Runtime, routeId: string): ScreenLayout | undefined {
  const state = layouts.getState();
  if (routeId === 'tv') return createDraftTvLayout(state, services.system.createUuid());
  if (routeId === 'new' && canAddLayout(state)) return createDraftLayout(state, services.system.createUuid());
  return state.customLayouts.find(({ id }) => id === routeId);
}

function LayoutLoader({ routeId, title }: { routeId: string; title: string }): ReactElement {
  const runtime = useRuntime();
  const [initialLayout] = useState(() => loadInitialLayout(runtime, routeId));
  if (initialLayout) return <LayoutEditor title={title} initialLayout={initialLayout} />;
  return (
    <Screen title={title} leading={<BackButton />}>
      <StateMessage icon={LayoutDashboard} {...(routeId === 'new' ? LIMIT_TEXT : NOT_FOUND_TEXT)}>
        <Button label="See your screens" onPress={() => router.dismissTo('/layouts')} />
      </StateMessage>
    </Screen>
  );
}

export function LayoutEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = id === 'tv' ? 'Custom TV dashboard' : `${id === 'new' ? 'New' : 'Edit'} screen`;
  return (
    <ProGate isForm feature={id === 'tv' ? 'customTvLayout' : 'customLayouts'} title={title}>
      <LayoutLoader key={id} routeId={id} title={title} />
    </ProGate>
  );
}
