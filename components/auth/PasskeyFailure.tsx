import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { FailureCallout } from '@/components/ui/FailureCallout';
import { PasskeyError } from '@/lib/ports/Passkeys';

interface Props {
  readonly error: Error | null;
  onRetry(): void;
}

/** What the phone or the server had against a passkey. Closing the sheet needs no words. */
export function PasskeyFailure({ error, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation('auth');
  if (!error) return null;
  if (!(error instanceof PasskeyError)) return <FailureCallout error={error} onRetry={onRetry} />;
  if (error.trouble === 'cancelled') return null;
  return <Callout body={t(`passkey.troubles.${error.trouble}`)} />;
}
