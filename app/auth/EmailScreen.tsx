import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Intro } from '@/components/layout/Intro';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { FailureCallout } from '@/components/ui/FailureCallout';
import { FormField } from '@/components/ui/FormField';
import { CALLABLE_INPUTS } from '@/domain/callables';
import { useOperatorLinks } from '@/lib/hooks/useOperatorLinks';
import { useRequestCode } from '@/lib/hooks/useSignIn';

import type { ScreenProps } from '../navigation/Stack';

export function EmailScreen({ navigation }: ScreenProps<'Email'>): ReactElement {
  const { t } = useTranslation(['auth', 'settings']);
  const open = useOperatorLinks();
  const request = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(CALLABLE_INPUTS.requestSignInCode),
    defaultValues: { email: '' },
  });
  const send = handleSubmit(({ email }) => {
    if (request.isPending) return;
    request.mutate(email, { onSuccess: () => navigation.navigate('Code', { email }) });
  });

  return (
    <Page
      top={<TopBar />}
      footer={<Button label={t('email.send')} busy={request.isPending} onPress={send} />}
    >
      <Intro title={t('email.title')} body={t('email.body')} />
      <FormField
        control={control}
        name="email"
        label={t('email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      {request.error && <FailureCallout error={request.error} onRetry={send} />}
      <Button
        label={t('settings:operator.privacy')}
        look="plain"
        size="small"
        onPress={open.privacy}
      />
    </Page>
  );
}
