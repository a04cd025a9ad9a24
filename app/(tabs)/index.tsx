import type { ReactElement } from 'react';

import { Screen } from '@/components/shell/Screen';

export default function HomeRoute(): ReactElement {
  return (
    <Screen isTab title="Home">
      {null}
    </Screen>
  );
}
