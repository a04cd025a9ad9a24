import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { type Plan, type PlanId, TRIAL_DURATION_DAYS } from '@/lib/billing/BillingService';
import { describePrice, PLAN_NAMES } from '@/lib/billing/messages';
import { mergeClasses } from '@/lib/theme/mergeClasses';

interface PlanPickerProps {
  plans: readonly Plan[];
  value: PlanId;
  disabled: boolean;
  onChange: (planId: PlanId) => void;
}

export function PlanPicker({ plans, value, disabled, onChange }: PlanPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-3">
      {plans.map((plan) => {
        const isSelected = plan.id === value;
        return (
          <Pressable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(plan.id)}
            className={mergeClasses(
              'flex-row items-center gap-3 rounded-lg border-2 bg-card px-4 py-3 active:opacity-70',
              isSelected ? 'border-chart' : 'border-border',
            )}
          >
            <Icon as={isSelected ? CircleCheck : Circle} color={isSelected ? 'accentText' : 'input'} />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
              <View className="shrink">
                <Text variant="strong">{PLAN_NAMES[plan.id]}</Text>
                <Text>{describePrice(plan)}</Text>
              </View>
              {plan.trialEligible && <Badge label={`${TRIAL_DURATION_DAYS}-day free trial`} />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
