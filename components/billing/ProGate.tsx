import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, type ReactNode, useState } from 'react';

import { BackButton } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { ListRow, type ListRowProps } from '@/components/ui/list';
import { StateMessage } from '@/components/ui/state-message';
import type { ProFeature } from '@/lib/billing/tier';
import { useIsUnlocked } from '@/lib/hooks/useRuntime';

export const LAPSE_MESSAGE = 'Stillmile Pro has ended. Upgrade to save this change.';

export function openUpgrade(): void {
  router.navigate('/upgrade');
}

interface ProGateProps {
  feature: ProFeature;
  title: string;
  /** An open form stays mounted after a lapse, to keep its draft. It saves through `ProSaveButton`. */
  isForm?: boolean;
  children: ReactNode;
}

/** Wraps a paid screen, so that a link to it shows a lock. */
export function ProGate({ feature, title, isForm, children }: ProGateProps): ReactNode {
  const isUnlocked = useIsUnlocked(feature);
  const [wasUnlocked, setWasUnlocked] = useState(isUnlocked);
  if (isUnlocked && !wasUnlocked) setWasUnlocked(true);
  if (isUnlocked || (isForm && wasUnlocked)) return children;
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

/** Gives way to Upgrade while `feature` is locked. The form stays mounted under that screen. */
export function ProSaveButton({
  feature,
  ...button
}: Pick<ButtonProps, 'isBusy' | 'onPress'> & { feature: ProFeature }): ReactElement {
  if (useIsUnlocked(feature)) return <Button className="grow" label="Save" {...button} />;
  return (
    <>
      <ErrorText className="w-full">{LAPSE_MESSAGE}</ErrorText>
      <Button className="grow" icon={Lock} label="Upgrade" onPress={openUpgrade} />
    </>
  );
}
