import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useKeepRoute } from '@/components/routes/useKeepRoute';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import type { Ride } from '@/domain/ride/ride';
import { timeOfDay } from '@/domain/ride/timeOfDay';
import { attachmentOf, useAttach } from '@/lib/hooks/useComposer';
import { useSession } from '@/providers/contexts';

interface Props {
  readonly ride: Ride;
  /** Saves a ride that is not saved yet, and resolves with whether it is safe. */
  secure?(): Promise<boolean>;
  onCompose(): void;
}

export function RideSharing({ ride, secure = async () => true, onCompose }: Props): ReactElement {
  const { t } = useTranslation(['ride', 'feed', 'routes']);
  const { riderId: authorId } = useSession();
  const attach = useAttach();
  const keep = useKeepRoute();

  async function post(): Promise<void> {
    if ((await attach(ride)) && (await secure())) onCompose();
  }

  async function saveAsRoute(): Promise<void> {
    const { source, track } = attachmentOf(ride);
    if (await secure())
      await keep(source, { name: t(`names.${timeOfDay(ride.startedAt)}`), track, authorId });
  }

  return (
    <Columns>
      <Button label={t('feed:compose.send')} look="tonal" size="small" onPress={post} />
      <Button label={t('routes:saveAs')} look="tonal" size="small" onPress={saveAsRoute} />
    </Columns>
  );
}
