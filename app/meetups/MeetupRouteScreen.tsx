import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageFrame } from '@/components/layout/PageFrame';
import { TopBar } from '@/components/layout/TopBar';
import { SavedRoutes } from '@/components/routes/SavedRoutes';
import type { Route } from '@/domain/routes/route';
import { useAttempt } from '@/lib/hooks/useAttempt';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

export function MeetupRouteScreen({ navigation }: ScreenProps<'MeetupRoute'>): ReactElement {
  const { t } = useTranslation('meetups');
  const { hiddenEnds } = useSession();
  const attempt = useAttempt();

  async function choose({ id, track }: Route): Promise<void> {
    if ((await attempt(hiddenEnds.cover(track))) && navigation.isFocused())
      navigation.popTo('EditMeetup', { savedRouteId: id }, { merge: true });
  }

  return (
    <PageFrame grouped top={<TopBar title={t('route.add')} />}>
      <SavedRoutes toShare onChoose={choose} />
    </PageFrame>
  );
}
