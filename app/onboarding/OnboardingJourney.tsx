import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { deviceLanguage } from '@/lib/i18n/device';

import { CameraScreen } from '../media/CameraScreen';
import { STAYS } from '../navigation/screenOptions';
import { Screen, Stack } from '../navigation/Stack';
import { AcceptTermsScreen } from './AcceptTermsScreen';
import { answersSchema } from './answers';
import { HomeCityScreen } from './HomeCityScreen';
import { NamesScreen } from './NamesScreen';

/** One form across three steps, so that going back loses nothing. */
export function OnboardingJourney(): ReactElement {
  const form = useForm({
    resolver: zodResolver(answersSchema),
    defaultValues: {
      handle: '',
      displayName: '',
      lang: deviceLanguage(),
      units: 'km',
      avatar: null,
    },
  });
  return (
    <FormProvider {...form}>
      <Stack>
        <Screen name="Names" component={NamesScreen} />
        <Screen name="HomeCity" component={HomeCityScreen} />
        <Screen name="AcceptTerms" component={AcceptTermsScreen} />
        <Screen name="Camera" getComponent={() => CameraScreen} options={STAYS} />
      </Stack>
    </FormProvider>
  );
}
