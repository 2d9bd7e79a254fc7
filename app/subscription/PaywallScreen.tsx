import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { LegalLinks } from '@/components/subscription/LegalLinks';
import { Offer } from '@/components/subscription/Offer';
import { Perks } from '@/components/subscription/Perks';
import { SubscriptionState } from '@/components/subscription/SubscriptionState';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { PERKS } from '@/domain/rider/perks';
import { useOwnRider } from '@/lib/hooks/useRiders';
import { useServices } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation(['subscription', 'common']);
  const { billing } = useServices();
  const isSubscriber = useOwnRider().data?.isSubscriber;
  const close = (
    <IconButton label={t('common:close')} icon={XMarkIcon} onPress={navigation.goBack} />
  );
  return (
    <Page grouped top={<TopBar title={t('title')} leading={close} />}>
      {!isSubscriber && (
        <Text color="secondText" centred>
          {t(`reasons.${route.params?.reason ?? 'none'}`, PERKS.free)}
        </Text>
      )}
      <Perks />
      {billing ? (
        <Offer billing={billing} />
      ) : (
        <SubscriptionState state={isSubscriber ? 'subscribed' : 'notOnSale'} />
      )}
      <LegalLinks />
    </Page>
  );
}
