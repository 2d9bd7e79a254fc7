import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { Page } from '@/components/layout/Page';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

import type { ScreenProps } from '../navigation/Stack';

export function HiddenScreen({ navigation }: ScreenProps<'AccountHidden'>): ReactElement {
  const { t } = useTranslation(['deletion', 'onboarding']);
  return (
    <Page grouped footer={<SignOutButton />}>
      <EmptyState icon={EyeSlashIcon} tone="warning" {...t('hidden', { returnObjects: true })} />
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
