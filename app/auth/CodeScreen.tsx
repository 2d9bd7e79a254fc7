import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ResendCode } from '@/components/auth/ResendCode';
import { Intro } from '@/components/layout/Intro';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { FailureCallout } from '@/components/ui/FailureCallout';
import { FormField } from '@/components/ui/FormField';
import { SPACE } from '@/constants/layout';
import { TYPE } from '@/constants/typography';
import { CALLABLE_INPUTS } from '@/domain/callables';
import { codeSchema, SIGN_IN_LIMITS } from '@/domain/signIn/signIn';
import { MINUTE_MS } from '@/domain/time';
import { failureOf, mayPass } from '@/lib/api/errors';
import { useSignIn } from '@/lib/hooks/useSignIn';

import type { ScreenProps } from '../navigation/Stack';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const signIn = useSignIn(email);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(CALLABLE_INPUTS.verifySignInCode),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const submit = handleSubmit(({ code }) => signIn.isPending || signIn.mutate(code));
  const refusal = mayPass(signIn.error) ? null : failureOf(signIn.error);
  const minutes = SIGN_IN_LIMITS.codeLifeMs / MINUTE_MS;

  function startOver(): void {
    reset();
    signIn.reset();
  }

  return (
    <Page
      top={<TopBar />}
      footer={<Button label={t('code.submit')} busy={signIn.isPending} onPress={submit} />}
    >
      <Intro title={t('code.title')} body={t('code.body', { email, minutes })} />
      <FormField
        control={control}
        name="code"
        label={t('code.label', SIGN_IN_LIMITS)}
        error={refusal ? t(`common:failures.${refusal}`) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onChangeText={(typed) => (codeSchema.safeParse(typed).success ? submit() : signIn.reset())}
        onSubmitEditing={submit}
      />
      {signIn.error && !refusal && <FailureCallout error={signIn.error} onRetry={submit} />}
      <ResendCode email={email} onSent={startOver} />
    </Page>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: TYPE.figure.fontFamily,
    fontSize: TYPE.figure.fontSize,
    letterSpacing: SPACE.sm,
    textAlign: 'center',
  },
});
