import type { ReactElement } from 'react';

import { ProRow } from '@/components/billing/ProGate';

export function BackgroundRow(): ReactElement {
  return <ProRow feature="backgrounds" label="Background" value="None" />;
}
