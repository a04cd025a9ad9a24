import { useToast } from '@/components/ui/toast';
import { RESTORE_MESSAGES } from '@/lib/billing/messages';
import { useRestore } from '@/lib/hooks/useBilling';
import { useRuntime } from '@/lib/hooks/useRuntime';

interface SubscriptionActions {
  isRestoring: boolean;
  restorePurchases: () => void;
  manageSubscription: () => void;
}

/** Each action reports its outcome in a toast. */
export function useSubscriptionActions(): SubscriptionActions {
  const { billing } = useRuntime().services;
  const restore = useRestore();
  const showToast = useToast();
  return {
    isRestoring: restore.isPending,
    restorePurchases() {
      if (restore.isPending) return;
      restore.mutate(undefined, {
        onSettled(status) {
          const message = RESTORE_MESSAGES[status ?? 'failed'];
          if (message) showToast(message);
        },
      });
    },
    manageSubscription() {
      billing
        .openSubscriptionSettings()
        .catch(() => showToast('Couldn’t open your subscriptions. You’ll find them in your account in the store app.'));
    },
  };
}
