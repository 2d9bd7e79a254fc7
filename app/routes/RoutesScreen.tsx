import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageFrame } from '@/components/layout/PageFrame';
import { TopBar } from '@/components/layout/TopBar';
import { RouteAllowance } from '@/components/routes/RouteAllowance';
import { SavedRoutes } from '@/components/routes/SavedRoutes';

import type { ScreenProps } from '../navigation/Stack';

export function RoutesScreen({ navigation }: ScreenProps<'Routes'>): ReactElement {
  const { t } = useTranslation('routes');
  return (
    <PageFrame grouped top={<TopBar title={t('title')} />}>
      <SavedRoutes
        header={<RouteAllowance />}
        onChoose={({ id }) => navigation.navigate('Route', { kind: 'route', id })}
      />
    </PageFrame>
  );
}
