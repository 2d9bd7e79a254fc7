import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { Unloaded } from '@/components/ui/Unloaded';
import { SPACE } from '@/constants/layout';
import { useSubscription } from '@/lib/hooks/useSubscription';
import type { Billing } from '@/lib/ports/Billing';

import { PlanChoice } from './PlanChoice';
import { SubscriptionState } from './SubscriptionState';

/** The store's plans and the way to buy one, or the subscription that the rider has. */
export function Offer({ billing }: { readonly billing: Billing }): ReactElement {
  const { t } = useTranslation('subscription');
  const { state, plans, underWay, setback, take } = useSubscription(billing);
  const [planId, setPlanId] = useState<string>();
  const plan = plans.data?.find(({ id }) => id === planId) ?? plans.data?.[0];

  const notice = setback && <Callout body={t(`setbacks.${setback}`)} />;
  const buttonFor = (step: Parameters<typeof take>[0]) => ({
    label: t(`steps.${step.kind}`),
    busy: underWay === step.kind,
    disabled: underWay !== null && underWay !== step.kind,
    onPress: () => take(step),
  });

  if (state !== 'free') {
    const kind = state === 'subscribed' ? 'manage' : 'restore';
    return (
      <SubscriptionState state={state}>
        {notice}
        <Button {...buttonFor({ kind })} look="tonal" size="small" />
      </SubscriptionState>
    );
  }
  return (
    <View style={styles.offer}>
      {!plans.data && <Unloaded query={plans} failedTitle={t('plansFailed')} rows={2} />}
      {plans.data?.length === 0 && <SubscriptionState state="notOnSale" />}
      {plan && <PlanChoice plans={plans.data ?? []} chosenId={plan.id} onChoose={setPlanId} />}
      {notice}
      {plan && (
        <>
          <Button {...buttonFor({ kind: 'purchase', planId: plan.id })} />
          <Text type="note" color="secondText" centred>
            {t(`periods.${plan.period}.renewal`, { price: plan.price })} {t('cancelling')}
          </Text>
        </>
      )}
      <Button {...buttonFor({ kind: 'restore' })} look="tonal" size="small" />
    </View>
  );
}

const styles = StyleSheet.create({ offer: { gap: SPACE.md } });
