import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Intro } from '@/components/layout/Intro';
import { Page } from '@/components/layout/Page';
import { CommunityTerms } from '@/components/onboarding/CommunityTerms';
import { StepBar } from '@/components/onboarding/StepBar';
import { OperatorRows } from '@/components/settings/OperatorRows';
import { Button } from '@/components/ui/Button';
import { FailureCallout } from '@/components/ui/FailureCallout';
import { failureOf } from '@/lib/api/errors';
import { useAttempt } from '@/lib/hooks/useAttempt';
import { useCreateRider } from '@/lib/hooks/useOnboarding';
import { NO_FORM } from '@/lib/services/keptForm';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';
import type { Answers } from './answers';

export function AcceptTermsScreen({ navigation }: ScreenProps<'AcceptTerms'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const form = useFormContext<Answers>();
  const creation = useCreateRider();
  const { keptForm, outbox } = useSession();
  const attempt = useAttempt();

  function returnToHandle(error: Error): void {
    if (failureOf(error) !== 'handle_taken') return;
    form.setError('handle', { message: 'handleTaken' });
    navigation.popToTop();
  }

  function create(): void {
    const { avatar, ...profile } = form.getValues();
    // Success takes this screen away, and with it any `onSuccess`.
    void creation.mutateAsync({ ...profile, acceptsTerms: true }).then(async () => {
      if (avatar) await attempt(outbox.post('profile/avatar', 'profile', { avatar }));
      keptForm.setState(NO_FORM);
    }, returnToHandle);
  }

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
      <OperatorRows />
    </Page>
  );
}
