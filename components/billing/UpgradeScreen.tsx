import { router, useFocusEffect } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { BackButton, navigateBack } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Wordmark } from '@/components/shell/Wordmark';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { StateMessage } from '@/components/ui/state-message';
import { Heading, Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { describeRemainingStarts } from '@/lib/billing/messages';
import { useRemainingStarts } from '@/lib/hooks/useBilling';
import { useTier } from '@/lib/hooks/useRuntime';

import { PurchaseForm } from './PurchaseForm';
import { useSubscriptionActions } from './useSubscriptionActions';

const BENEFITS = [
  'Unlimited workouts',
  'Five custom screens and a custom TV dashboard',
  'Your own zones and lap distance',
  'Animated backgrounds',
  'Your whole history as FIT files',
];

function ProOffer(): ReactElement {
  const remainingCount = useRemainingStarts();
  const isPro = useTier() === 'pro';
  const { restorePurchases, isRestoring } = useSubscriptionActions();
  const showToast = useToast();
  // Covers a purchase, a restore and a late approval. While Terms or Privacy is open, it waits for the return.
  useFocusEffect(
    useCallback(() => {
      if (!isPro) return;
      showToast('Stillmile Pro is on. Enjoy your next run.');
      navigateBack();
    }, [isPro, showToast]),
  );
  const startsText =
    remainingCount === 0 ? 'Your free starts come back on Monday' : describeRemainingStarts(remainingCount);
  return (
    <>
      <View className="items-center gap-1">
        <View className="flex-row items-center gap-1">
          <Wordmark />
          <Badge label="Pro" />
        </View>
        <Heading variant="title" className="text-center">
          Run as often as you like
        </Heading>
        <Text variant="muted" className="text-center">
          {isPro ? 'Thank you' : startsText}
        </Text>
      </View>
      <View role="list" className="gap-2">
        {BENEFITS.map((benefit) => (
          <View key={benefit} role="listitem" className="flex-row items-center gap-2">
            <Icon as={Check} color="success" />
            <Text className="flex-1">{benefit}</Text>
          </View>
        ))}
      </View>
      <PurchaseForm />
      <View className="-my-2 flex-row flex-wrap justify-around gap-x-6">
        <Button variant="link" label="Restore" isBusy={isRestoring} onPress={restorePurchases} />
        <Button variant="link" label="Terms" onPress={() => router.navigate('/terms')} />
        <Button variant="link" label="Privacy" onPress={() => router.navigate('/privacy')} />
      </View>
    </>
  );
}

function ProStatus(): ReactElement {
  const { manageSubscription } = useSubscriptionActions();
  return (
    <StateMessage
      icon={BadgeCheck}
      title="You have Stillmile Pro"
      description="Everything is unlocked. You can change or cancel your plan in your store account."
    >
      <Button label="Done" onPress={navigateBack} />
      <Button variant="outline" label="Manage subscription" onPress={manageSubscription} />
    </StateMessage>
  );
}

export function UpgradeScreen(): ReactElement {
  const tier = useTier();
  const [initialTier] = useState(tier);
  return (
    <Screen title="Upgrade" leading={<BackButton label="Close" icon={X} />}>
      {initialTier === 'pro' && tier === 'pro' ? <ProStatus /> : <ProOffer />}
    </Screen>
  );
}
