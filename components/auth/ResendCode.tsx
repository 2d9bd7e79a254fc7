import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/ui/Button';
import { FailureCallout } from '@/components/ui/FailureCallout';
import { Text } from '@/components/ui/Text';
import { SIGN_IN_LIMITS } from '@/domain/signIn/signIn';
import { useCountdown } from '@/lib/hooks/useCountdown';
import { useRequestCode } from '@/lib/hooks/useSignIn';

interface Props {
  readonly email: string;
  onSent(): void;
}

export function ResendCode({ email, onSent }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const request = useRequestCode();
  const [seconds, restart] = useCountdown(SIGN_IN_LIMITS.resendAfterMs);

  function resend(): void {
    request.mutate(email, {
      onSuccess() {
        toast.success(t('code.resent'));
        restart();
        onSent();
      },
    });
  }

  if (request.error) return <FailureCallout error={request.error} onRetry={resend} />;
  if (seconds === 0) {
    return (
      <Button
        label={t('code.resend')}
        look="tonal"
        size="small"
        busy={request.isPending}
        onPress={resend}
      />
    );
  }
  return (
    <Text type="small" color="secondText" centred>
      {t('code.resendIn', { seconds })}
    </Text>
  );
}
