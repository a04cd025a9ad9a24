import type { ReactElement } from 'react';

import { Screen } from '@/components/shell/Screen';

export default function HistoryRoute(): ReactElement {
  return (
    <Screen isTab title="History">
      {null}
    </Screen>
  );
}
