import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FingerPrintIcon from 'react-native-heroicons/outline/FingerPrintIcon';

import { Button } from '@/components/ui/Button';
import { usePasskeySignIn } from '@/lib/hooks/usePasskeys';
import { useServices } from '@/providers/contexts';

import { PasskeyFailure } from './PasskeyFailure';

export function PasskeySignIn(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { passkeys } = useServices();
  const { mutate, isPending, error } = usePasskeySignIn();
  if (!passkeys.isSupported()) return null;
  return (
    <>
      <Button
        label={t('passkey.signIn')}
        icon={FingerPrintIcon}
        look="tonal"
        busy={isPending}
        onPress={() => mutate()}
      />
      <PasskeyFailure error={error} onRetry={() => mutate()} />
    </>
  );
}
