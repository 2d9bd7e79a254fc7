import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useConfirm } from '@/components/ui/Dialog';
import { useAttempt } from '@/lib/hooks/useAttempt';
import type { Parcel } from '@/lib/services/outbox/parcel';
import { useSession } from '@/providers/contexts';

interface Props {
  readonly parcel: Parcel;
  /** Another way out, as a small button. */
  readonly children?: ReactNode;
}

/** Why the server refused a parcel, if it did. The parcel stays on the phone until the rider decides. */
export function Refused({ parcel, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const confirm = useConfirm();
  const attempt = useAttempt();
  if (!parcel.failure) return null;

  async function discard(): Promise<void> {
    if (await confirm(t('unsent.discard', { returnObjects: true })))
      await attempt(outbox.discard(parcel));
  }

  return (
    <Callout title={t(`unsent.${parcel.kind}`)} body={t(`failures.${parcel.failure}`)}>
      <Button
        label={t('unsent.discard.action')}
        look="plainDanger"
        size="small"
        onPress={discard}
      />
      {children}
      <Button
        label={t('retry')}
        look="plain"
        size="small"
        onPress={() => attempt(outbox.retry(parcel))}
      />
    </Callout>
  );
}
