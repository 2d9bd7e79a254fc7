import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { newRiderSchema } from '@/domain/rider/rider';
import { deviceLanguage } from '@/lib/i18n/device';

import { Screen, Stack } from '../navigation/Stack';
import { AcceptTermsScreen } from './AcceptTermsScreen';
import { HomeCityScreen } from './HomeCityScreen';
import { NamesScreen } from './NamesScreen';

/** One form across three steps, so that going back loses nothing. */
export function OnboardingJourney(): ReactElement {
  const form = useForm({
    resolver: zodResolver(newRiderSchema),
    defaultValues: { handle: '', displayName: '', lang: deviceLanguage(), units: 'km' },
  });
  return (
    <FormProvider {...form}>
      <Stack>
        <Screen name="Names" component={NamesScreen} />
        <Screen name="HomeCity" component={HomeCityScreen} />
        <Screen name="AcceptTerms" component={AcceptTermsScreen} />
      </Stack>
    </FormProvider>
  );
}
