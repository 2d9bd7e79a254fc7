import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { failureOf, mayPass } from '@/lib/api/errors';

import { Button } from './Button';
import { Callout } from './Callout';

interface Props {
  readonly error: Error;
  onRetry(): void;
}

/** Why a request failed, with Retry where that can help. */
export function FailureCallout({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout body={t(`failures.${failureOf(error) ?? 'unreachable'}`)}>
      {mayPass(error) && <Button label={t('retry')} look="plain" size="small" onPress={onRetry} />}
    </Callout>
  );
}
