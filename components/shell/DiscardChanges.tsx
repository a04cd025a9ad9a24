import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';

export function DiscardChangesDialog(props: {
  description?: string;
  onConfirm: () => void;
  onCancel: () => void;
}): ReactElement {
  return (
    <ConfirmDialog
      isDestructive
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
      description={props.description ?? 'What you entered hasn’t been saved.'}
    />
  );
}

/** Asks before the screen is left, by any means, while `hasChanges`. */
export function DiscardChangesGuard({
  hasChanges,
  description,
}: {
  hasChanges: boolean;
  description?: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <DiscardChangesDialog
      description={description}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
