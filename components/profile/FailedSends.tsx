import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useConfirm } from '@/components/ui/Dialog';
import { useAttempt } from '@/lib/hooks/useAttempt';
import type { Parcel } from '@/lib/services/outbox/parcel';
import { useSession } from '@/providers/contexts';

/** What the server has refused. It stays on the phone until the rider decides. */
export function FailedSends(): ReactElement[] {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const confirm = useConfirm();
  const attempt = useAttempt();

  async function discard(parcel: Parcel): Promise<void> {
    if (await confirm(t('unsent.discard', { returnObjects: true })))
      await attempt(outbox.discard(parcel));
  }

  return useStore(outbox.parcels).flatMap((parcel) =>
    parcel.failure ? (
      <Callout
        key={parcel.subject}
        title={t(`unsent.${parcel.kind}`)}
        body={t(`failures.${parcel.failure}`)}
      >
        <Button
          label={t('unsent.discard.action')}
          look="plainDanger"
          size="small"
          onPress={() => discard(parcel)}
        />
        <Button
          label={t('retry')}
          look="plain"
          size="small"
          onPress={() => attempt(outbox.retry(parcel))}
        />
      </Callout>
    ) : (
      []
    ),
  );
}
