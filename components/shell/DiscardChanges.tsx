import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';

export function DiscardChangesDialog(props: { onConfirm: () => void; onCancel: () => void }): ReactElement {
  return (
    <ConfirmDialog
      isDestructive
      title="Discard your changes?"
      description="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
