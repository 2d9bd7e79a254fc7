import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';

/** On a route or scooter that a lapsed subscription has left over the free limit. */
export function ReadOnlyNotice(): ReactElement {
  const { t } = useTranslation(['subscription', 'common']);
  const { navigate } = useNavigation();
  return (
    <Callout body={t('common:failures.read_only')}>
      <Button label={t('see')} look="plain" size="small" onPress={() => navigate('Paywall')} />
    </Callout>
  );
}
