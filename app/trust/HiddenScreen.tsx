import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { Page } from '@/components/layout/Page';
import { OperatorRows } from '@/components/settings/OperatorRows';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

export function HiddenScreen({ navigation }: ScreenProps<'AccountHidden'>): ReactElement {
  const { t } = useTranslation(['deletion', 'onboarding']);
  const { email } = useServices().operator;
  return (
    <Page grouped footer={<SignOutButton />}>
      <EmptyState
        icon={EyeSlashIcon}
        tone="warning"
        title={t('hidden.title')}
        body={t('hidden.body')}
      >
        <Text centred>{t('hidden.appeal', { email })}</Text>
      </EmptyState>
      <OperatorRows />
      <RowGroup>
        <Row
          icon={DocumentTextIcon}
          title={t('onboarding:terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <Row
          icon={TrashIcon}
          title={t('title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Page>
  );
}
