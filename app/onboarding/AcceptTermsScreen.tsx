import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Intro } from '@/components/layout/Intro';
import { Page } from '@/components/layout/Page';
import { CommunityTerms } from '@/components/onboarding/CommunityTerms';
import { StepBar } from '@/components/onboarding/StepBar';
import { Button } from '@/components/ui/Button';
import { FailureCallout } from '@/components/ui/FailureCallout';
import type { CallableInput } from '@/domain/callables';
import { failureOf } from '@/lib/api/errors';
import { useCreateRider } from '@/lib/hooks/useRiders';

import type { ScreenProps } from '../navigation/Stack';

export function AcceptTermsScreen({ navigation }: ScreenProps<'AcceptTerms'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const form = useFormContext<CallableInput<'createRider'>>();
  const creation = useCreateRider();

  function returnToHandle(error: Error): void {
    if (failureOf(error) !== 'handle_taken') return;
    form.setError('handle', { message: 'handleTaken' });
    navigation.popToTop();
  }

  const create = (): void =>
    creation.mutate({ ...form.getValues(), acceptsTerms: true }, { onError: returnToHandle });

  return (
    <Page
      grouped
      top={<StepBar step="terms" />}
      footer={
        <>
          {creation.error && <FailureCallout error={creation.error} onRetry={create} />}
          <Button label={t('terms.accept')} busy={creation.isPending} onPress={create} />
        </>
      }
    >
      <Intro title={t('terms.title')} body={t('terms.body')} />
      <CommunityTerms />
    </Page>
  );
}
