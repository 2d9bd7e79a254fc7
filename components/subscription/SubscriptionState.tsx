import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';

import { Card } from '@/components/ui/Card';
import { Point } from '@/components/ui/Point';

const LOOKS = {
  subscribed: { icon: CheckIcon, tone: 'gold' },
  confirming: { icon: ClockIcon, tone: 'tint' },
  notOnSale: { icon: ClockIcon, tone: 'warning' },
} as const;

interface Props {
  readonly state: keyof typeof LOOKS;
  readonly children?: ReactNode;
}

/** In place of the plans, when there is nothing to buy. */
export function SubscriptionState({ state, children }: Props): ReactElement {
  const { t } = useTranslation('subscription');
  return (
    <Card>
      <Point {...LOOKS[state]} {...t(`states.${state}`, { returnObjects: true })} />
      {children}
    </Card>
  );
}
