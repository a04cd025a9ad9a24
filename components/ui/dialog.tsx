import * as DialogPrimitive from '@rn-primitives/dialog';
import type { ReactElement, ReactNode } from 'react';

import { ModalLayer } from './modal-layer';
import { getTextClasses } from './text';

interface DialogProps {
  title: string;
  description: string;
  /** Called on Escape and on Android's Back. */
  onClose: () => void;
  /** Rendered through a portal, one render late: keep a text field's state inside these children. */
  children: ReactNode;
}

/** Open while it is mounted. */
export function Dialog({ title, description, onClose, children }: DialogProps): ReactElement {
  return (
    <ModalLayer>
      <DialogPrimitive.Root open onOpenChange={onClose}>
        <DialogPrimitive.Content className="gap-3">
          <DialogPrimitive.Title role="heading" aria-level={2} className={getTextClasses({ variant: 'heading' })}>
            {title}
          </DialogPrimitive.Title>
          <DialogPrimitive.Description className="text-sm text-muted-foreground">
            {description}
          </DialogPrimitive.Description>
          {children}
        </DialogPrimitive.Content>
      </DialogPrimitive.Root>
    </ModalLayer>
  );
}
