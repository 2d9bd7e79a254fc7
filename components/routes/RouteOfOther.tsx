import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LinkIcon from 'react-native-heroicons/outline/LinkIcon';

import { Absent } from '@/components/layout/Absent';
import { useSafetyItems } from '@/components/social/useSafetyItems';
import { useSharedRoute } from '@/lib/hooks/useRoutes';
import { useShareLink } from '@/lib/hooks/useShareLink';
import { useSession } from '@/providers/contexts';

import { TrackReport } from './TrackReport';

export function RouteOfOther({ id }: { readonly id: string }): ReactElement {
  const { t } = useTranslation('routes');
  const { riderId } = useSession();
  const shareLink = useShareLink();
  const query = useSharedRoute(id, { fresh: true });
  const route = query.data;
  const safety = useSafetyItems(route?.userId ?? null, {
    target: { targetType: 'route', targetId: id },
    onBlocked: useNavigation().goBack,
  });
  if (!route?.track.line.length) return <Absent title={t('one')} query={query} />;

  // One that was sent in a chat is not meant to travel further.
  const isPublic = route.geohash !== null;
  const share = { label: t('shareLink'), icon: LinkIcon, onPress: () => shareLink('routes', id) };
  return (
    <TrackReport
      source={{ kind: 'sharedRoute', id }}
      route={route}
      menu={isPublic ? [share, ...safety] : safety}
      own={isPublic && route.userId === riderId}
    />
  );
}
