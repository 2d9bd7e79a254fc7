import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Absent } from '@/components/layout/Absent';
import { useSafetyItems } from '@/components/social/useSafetyItems';
import { useSharedRoute } from '@/lib/hooks/useRoutes';

import { TrackReport } from './TrackReport';

export function RouteOfOther({ id }: { readonly id: string }): ReactElement {
  const { t } = useTranslation('routes');
  const query = useSharedRoute(id);
  const route = query.data;
  const safety = useSafetyItems(route?.userId ?? null, { onBlocked: useNavigation().goBack });
  if (!route?.track.line.length) return <Absent title={t('one')} query={query} />;
  return <TrackReport source={{ kind: 'sharedRoute', id }} route={route} menu={safety} />;
}
