import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow, ListSection } from '@/components/ui/list';
import { describePeriodEnd, PLAN_NAMES } from '@/lib/billing/messages';
import { useRuntime } from '@/lib/hooks/useRuntime';

import { openUpgrade } from './ProGate';
import { useSubscriptionActions } from './useSubscriptionActions';

export function SubscriptionSection(): ReactElement {
  const runtime = useRuntime();
  const entitlement = useStore(runtime.entitlement);
  const { isRestoring, restorePurchases, manageSubscription } = useSubscriptionActions();
  return (
    <ListSection title="Subscription">
      {entitlement.active ? (
        <ListRow
          label="Plan"
          value={entitlement.plan ? `Pro · ${PLAN_NAMES[entitlement.plan]}` : 'Pro'}
          description={describePeriodEnd(entitlement, runtime.services.clock.getEpochMs())}
        />
      ) : (
        <ListRow label="Plan" value="Free" onPress={openUpgrade} />
      )}
      <ListRow
        label="Restore purchases"
        value={isRestoring ? 'Checking…' : undefined}
        trailingIcon={RotateCcw}
        onPress={restorePurchases}
      />
      {/* Also on the free tier, where a runner fixes a failed payment or ends a pause. */}
      <ListRow label="Manage subscription" trailingIcon={ExternalLink} onPress={manageSubscription} />
    </ListSection>
  );
}
