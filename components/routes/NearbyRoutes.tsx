import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MapIcon from 'react-native-heroicons/outline/MapIcon';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { ROUTE_LIMITS } from '@/domain/routes/route';
import { useFormat } from '@/lib/hooks/useFormat';
import { useNearbyRoutes } from '@/lib/hooks/useRoutes';

import { RouteRow } from './RouteRow';

export function NearbyRoutes({ header }: { readonly header: ReactNode }): ReactElement {
  const { t } = useTranslation('routes');
  const { navigate } = useNavigation();
  const distance = useFormat().gap(ROUTE_LIMITS.nearbyM);
  return (
    <PagedList
      paged={useNearbyRoutes()}
      failedTitle={t('loadFailed')}
      header={header}
      empty={
        <EmptyState
          icon={MapIcon}
          title={t('noneNearby.title')}
          body={t('noneNearby.body', { distance })}
        />
      }
      renderRow={(route) => (
        <RouteRow
          route={route}
          onPress={() => navigate('Route', { kind: 'sharedRoute', id: route.id })}
        />
      )}
    />
  );
}
