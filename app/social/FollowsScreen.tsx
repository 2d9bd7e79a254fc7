import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import { PageFrame } from '@/components/layout/PageFrame';
import { TopBar } from '@/components/layout/TopBar';
import { FollowRow } from '@/components/profile/FollowRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Segmented } from '@/components/ui/Segmented';
import { FOLLOW_SIDES, useFollows } from '@/lib/hooks/useFollows';

import type { ScreenProps } from '../navigation/Stack';

export function FollowsScreen({ navigation, route }: ScreenProps<'Follows'>): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'social']);
  const { side } = route.params;
  return (
    <PageFrame grouped top={<TopBar title={t('follows.title')} />}>
      <PagedList
        key={side}
        paged={useFollows(side)}
        failedTitle={t('common:loadFailed')}
        header={
          <Segmented
            label={t('follows.title')}
            options={FOLLOW_SIDES.map((value) => ({ value, label: t(`follows.${value}.title`) }))}
            value={side}
            onChange={(chosen) => navigation.setParams({ side: chosen })}
          />
        }
        empty={
          <EmptyState icon={UsersIcon} {...t(`follows.${side}.none`, { returnObjects: true })}>
            <Button
              label={t('social:search.title')}
              look="tonal"
              size="small"
              onPress={() => navigation.navigate('FindRiders')}
            />
          </EmptyState>
        }
        renderRow={({ id }) => <FollowRow riderId={id} />}
      />
    </PageFrame>
  );
}
