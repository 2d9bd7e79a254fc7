import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Intro } from '@/components/layout/Intro';
import { Page } from '@/components/layout/Page';
import { CitySearch } from '@/components/onboarding/CitySearch';
import { StepBar } from '@/components/onboarding/StepBar';
import type { CallableInput } from '@/domain/callables';

import type { ScreenProps } from '../navigation/Stack';

export function HomeCityScreen({ navigation }: ScreenProps<'HomeCity'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const { setValue } = useFormContext<CallableInput<'createRider'>>();
  return (
    <Page grouped top={<StepBar step="city" />}>
      <Intro title={t('city.title')} body={t('city.body')} />
      <CitySearch
        onChoose={(city) => {
          setValue('homeCityId', city.id);
          navigation.navigate('AcceptTerms');
        }}
      />
    </Page>
  );
}
