import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { CommunityTerms } from '@/components/onboarding/CommunityTerms';
import { Text } from '@/components/ui/Text';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <Page grouped top={<TopBar title={t('terms.title')} />}>
      <Text color="secondText">{t('terms.body')}</Text>
      <CommunityTerms />
    </Page>
  );
}
