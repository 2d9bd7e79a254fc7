import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BoltIcon from 'react-native-heroicons/outline/BoltIcon';
import FingerPrintIcon from 'react-native-heroicons/outline/FingerPrintIcon';
import UserCircleIcon from 'react-native-heroicons/outline/UserCircleIcon';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useOwnRider } from '@/lib/hooks/useRiders';

export function AccountRows(): ReactElement {
  const { t } = useTranslation(['settings', 'subscription']);
  const navigation = useNavigation();
  const { data: rider } = useOwnRider();
  return (
    <RowGroup caption={t('account')}>
      <Row
        icon={UserCircleIcon}
        {...t('editProfile', { returnObjects: true })}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Row
        icon={BoltIcon}
        title={t('subscription:title')}
        value={rider?.isSubscriber ? t('subscribed') : undefined}
        onPress={() => navigation.navigate('Paywall')}
      />
      <Row
        icon={FingerPrintIcon}
        title={t('passkeys.title')}
        onPress={() => navigation.navigate('Passkeys')}
      />
    </RowGroup>
  );
}
