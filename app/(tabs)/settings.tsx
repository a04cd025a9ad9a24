import type { ReactElement } from 'react';

import { Screen } from '@/components/shell/Screen';

export default function SettingsRoute(): ReactElement {
  return (
    <Screen isTab title="Settings">
      {null}
    </Screen>
  );
}
