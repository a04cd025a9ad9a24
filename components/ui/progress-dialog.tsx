import type { ReactElement } from 'react';

import { Button } from './button';
import { Dialog } from './dialog';
import { DialogActions } from './modal-layer';
import { Progress } from './progress';

interface ProgressDialogProps {
  title: string;
  /** The progress in words, such as "3 of 12 workouts". */
  description: string;
  /** In [0, 1]. */
  fraction: number;
  onCancel: () => void;
}

/** Open while it is mounted. */
export function ProgressDialog({ title, description, fraction, onCancel }: ProgressDialogProps): ReactElement {
  return (
    <Dialog title={title} description={description} onClose={onCancel}>
      <Progress label={title} fraction={fraction} />
      <DialogActions>
        <Button className="grow" variant="outline" label="Cancel" onPress={onCancel} />
      </DialogActions>
    </Dialog>
  );
}
