import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowTopRightOnSquareIcon from 'react-native-heroicons/outline/ArrowTopRightOnSquareIcon';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import WrenchScrewdriverIcon from 'react-native-heroicons/outline/WrenchScrewdriverIcon';
import { toast } from 'sonner-native';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/providers/contexts';

export function HelpRows(): ReactElement {
  const { t } = useTranslation(['settings', 'onboarding']);
  const navigation = useNavigation();
  const { ask, openPage } = useServices().storeReview;
  const tellUnavailable = (): void => void toast.error(t('rate.unavailable'));

  async function rate(): Promise<void> {
    if (!(await ask())) await (openPage ?? tellUnavailable)();
  }

  return (
    <RowGroup caption={t('help')}>
      <Row
        icon={WrenchScrewdriverIcon}
        title={t('health.title')}
        onPress={() => navigation.navigate('TrackingHealth')}
      />
      <Row
        icon={EnvelopeIcon}
        title={t('contact.title')}
        onPress={() => navigation.navigate('Contact')}
      />
      <Row icon={StarIcon} title={t('rate.title')} onPress={() => rate().catch(tellUnavailable)} />
      {openPage && (
        <Row
          icon={ArrowTopRightOnSquareIcon}
          title={t('rate.page')}
          onPress={() => openPage().catch(tellUnavailable)}
        />
      )}
      <Row
        icon={DocumentTextIcon}
        title={t('onboarding:terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
    </RowGroup>
  );
}
