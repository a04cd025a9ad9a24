import { type ReactElement, useEffect } from 'react';

import { useRuntime } from '@/lib/hooks/useRuntime';

import { Text } from './text';

/** Announces itself: a phone's screen reader ignores `aria-live` on text, and speaks no `alert` role unprompted. */
export function ErrorText({ children, className }: { children: string; className?: string }): ReactElement {
  const { system } = useRuntime().services;
  useEffect(() => system.announceMessage(children), [system, children]);
  return (
    <Text role="alert" variant="error" className={className}>
      {children}
    </Text>
  );
}
