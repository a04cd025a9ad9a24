import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';

import { Screen } from './Screen';
import { Wordmark } from './Wordmark';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title={<Wordmark />}>
      <StateMessage
        icon={Unlink}
        title="This link doesn’t open anything"
        description="It may be mistyped or out of date."
      >
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </Screen>
  );
}
