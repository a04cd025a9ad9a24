import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ErrorMessage, LoadingMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import type { PlanId } from '@/lib/billing/BillingService';
import { describeRenewalTerms } from '@/lib/billing/messages';
import { usePlans, usePurchase } from '@/lib/hooks/useBilling';
import { useRuntime } from '@/lib/hooks/useRuntime';

import { PlanPicker } from './PlanPicker';

const NOTICES = {
  failed: {
    icon: TriangleAlert,
    color: 'destructiveText',
    message:
      'The store couldn’t complete the purchase. Check your connection and payment method, then try again. If you were charged, tap Restore.',
  },
  pending: {
    icon: Clock,
    color: 'accentText',
    message:
      'Your purchase is waiting for approval or payment. Pro turns on by itself once the store confirms it, so you can leave this screen.',
  },
} as const;

function PurchaseNotice({ status }: { status: keyof typeof NOTICES }): ReactElement {
  const { system } = useRuntime().services;
  const { icon, color, message } = NOTICES[status];
  useEffect(() => system.announceMessage(message), [system, message]);
  return (
    <View role="alert" className="flex-row gap-3 rounded-lg bg-muted p-3">
      <Icon as={icon} color={color} />
      <Text className="flex-1 text-sm">{message}</Text>
    </View>
  );
}

export function PurchaseForm(): ReactElement {
  const { data: plans, isFetching, refetch } = usePlans();
  const purchase = usePurchase();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null);
  if (!plans && isFetching) return <LoadingMessage label="Getting prices from the store…" />;
  if (!plans) {
    return (
      <ErrorMessage
        title="Couldn’t reach the store"
        description="Check your connection and that you’re signed in to the store."
        onRetry={refetch}
      />
    );
  }
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  return (
    <View className="grow justify-between gap-4">
      <PlanPicker plans={plans} value={plan.id} disabled={purchase.isPending} onChange={setSelectedPlanId} />
      <View className="gap-3">
        {purchase.isError && <PurchaseNotice status="failed" />}
        {purchase.data === 'pending' && <PurchaseNotice status="pending" />}
        <Button size="large" label="Purchase" isBusy={purchase.isPending} onPress={() => purchase.mutate(plan.id)} />
        <Text variant="caption" className="text-center">
          {describeRenewalTerms(plan)}
        </Text>
      </View>
    </View>
  );
}
