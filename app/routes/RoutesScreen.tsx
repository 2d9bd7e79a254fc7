import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageFrame } from '@/components/layout/PageFrame';
import { TopBar } from '@/components/layout/TopBar';
import { NearbyRoutes } from '@/components/routes/NearbyRoutes';
import { RouteAllowance } from '@/components/routes/RouteAllowance';
import { SavedRoutes } from '@/components/routes/SavedRoutes';
import { Segmented } from '@/components/ui/Segmented';

import type { ScreenProps } from '../navigation/Stack';

const LISTS = ['saved', 'nearby'] as const;

export function RoutesScreen({ navigation }: ScreenProps<'Routes'>): ReactElement {
  const { t } = useTranslation('routes');
  const [list, setList] = useState<(typeof LISTS)[number]>('saved');
  const options = LISTS.map((value) => ({ value, label: t(`lists.${value}`) }));
  const header = <Segmented label={t('title')} options={options} value={list} onChange={setList} />;
  return (
    <PageFrame grouped top={<TopBar title={t('title')} />}>
      {list === 'saved' ? (
        <SavedRoutes
          header={
            <>
              {header}
              <RouteAllowance />
            </>
          }
          onChoose={({ id }) => navigation.navigate('Route', { kind: 'route', id })}
        />
      ) : (
        <NearbyRoutes header={header} />
      )}
    </PageFrame>
  );
}
