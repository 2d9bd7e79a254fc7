import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Absent } from '@/components/layout/Absent';
import { useRiderName } from '@/components/social/useRiderName';
import { useSafetyItems } from '@/components/social/useSafetyItems';
import { usePost } from '@/lib/hooks/usePosts';

import { TrackReport } from './TrackReport';

export function PostedTrack({ id }: { readonly id: string }): ReactElement {
  const { t } = useTranslation('routes');
  const query = usePost(id);
  const { track, routeName, authorId: posterId = null } = query.data ?? {};
  const authorId = track?.cutFor ?? null;
  const rideName = t('rideOf', { name: useRiderName(authorId) });
  const target = { targetType: 'post', targetId: id } as const;
  const safety = useSafetyItems(posterId, { target, onBlocked: useNavigation().goBack });
  if (!authorId || !track?.line.length) return <Absent title={t('one')} query={query} />;

  const route = { name: routeName ?? rideName, track, authorId };
  return <TrackReport source={{ kind: 'post', id }} route={route} menu={safety} />;
}
