import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MapIcon from 'react-native-heroicons/outline/MapIcon';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import type { Route } from '@/domain/routes/route';
import { useSavedRoutes } from '@/lib/hooks/useRoutes';

import { RouteRow } from './RouteRow';

interface Props {
  readonly header?: ReactNode;
  /** Leaves out the routes that the rider may not pass on. */
  readonly toShare?: boolean;
  onChoose(route: Route): void;
}

export function SavedRoutes({ header, toShare, onChoose }: Props): ReactElement {
  const { t } = useTranslation('routes');
  // The Map has read them at launch, and another phone may have saved more since.
  const saved = useSavedRoutes({ staleTime: 0 });
  return (
    <PagedList
      paged={{ ...saved, rows: saved.rows.filter((route) => route.shareable || !toShare) }}
      failedTitle={t('loadFailed')}
      header={header}
      empty={<EmptyState icon={MapIcon} {...t('none', { returnObjects: true })} />}
      renderRow={(route) => <RouteRow route={route} onPress={() => onChoose(route)} />}
    />
  );
}
