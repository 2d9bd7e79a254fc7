import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useSession } from '@/providers/contexts';

export function GroupEnded(): ReactElement | null {
  const { t } = useTranslation(['groupRide', 'common']);
  const { groupRide } = useSession();
  const hasEnded = useStore(groupRide.joined, ({ rideId, meetupId }) => !!rideId && !meetupId);
  if (!hasEnded) return null;
  return (
    <Callout {...t('ended', { returnObjects: true })}>
      <Button label={t('common:close')} look="plain" size="small" onPress={groupRide.leave} />
    </Callout>
  );
}
