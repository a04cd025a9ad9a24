import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';

import { BackButton } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/button';
import { ListRow, type ListRowProps } from '@/components/ui/list';
import { StateMessage } from '@/components/ui/state-message';
import type { ProFeature } from '@/lib/billing/tier';
import { useIsUnlocked } from '@/lib/hooks/useRuntime';

export function openUpgrade(): void {
  router.navigate('/upgrade');
}

/** Wraps a paid screen, so that a link to it shows a lock. */
export function ProGate({
  feature,
  title,
  children,
}: {
  feature: ProFeature;
  title: string;
  children: ReactNode;
}): ReactNode {
  if (useIsUnlocked(feature)) return children;
  return (
    <Screen title={title} leading={<BackButton />}>
      <StateMessage
        icon={Lock}
        title="Part of Stillmile Pro"
        description="Anything you set up before is kept, and comes back with Pro."
      >
        <Button label="Upgrade" onPress={openUpgrade} />
      </StateMessage>
    </Screen>
  );
}

/** A list row that shows a lock and opens Upgrade while `feature` is locked. */
export function ProRow({ feature, ...row }: ListRowProps & { feature: ProFeature }): ReactElement {
  if (useIsUnlocked(feature)) return <ListRow {...row} />;
  return (
    <ListRow {...row} aria-label={`${row.label}, needs Stillmile Pro`} trailingIcon={Lock} onPress={openUpgrade} />
  );
}
