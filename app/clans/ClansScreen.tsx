import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import { useDebounce } from 'use-debounce';

import { ClanCard } from '@/components/clans/ClanCard';
import { OwnClans } from '@/components/clans/OwnClans';
import { PageFrame } from '@/components/layout/PageFrame';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { PagedList } from '@/components/ui/PagedList';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { CLAN_LIMITS } from '@/domain/clans/clan';
import { placeIn } from '@/domain/clans/table';
import { SEARCH_LIMITS } from '@/domain/search';
import { useClanSearch, useWeeklyTable } from '@/lib/hooks/useClans';
import { useTies } from '@/lib/hooks/useTies';

import type { ScreenProps } from '../navigation/Stack';

const LISTS = ['find', 'week'] as const;

export function ClansScreen({ navigation }: ScreenProps<'Clans'>): ReactElement {
  const { t } = useTranslation('clans');
  const { clanId } = useTies();
  const [list, setList] = useState<(typeof LISTS)[number]>('find');
  const [typed, setTyped] = useState('');
  const [sought] = useDebounce(typed, SEARCH_LIMITS.pauseMs);
  const lists = { find: useClanSearch(sought), week: useWeeklyTable(list === 'week') };

  const header = (
    <>
      <OwnClans />
      <Segmented
        label={t('title')}
        options={LISTS.map((value) => ({ value, label: t(`lists.${value}`) }))}
        value={list}
        onChange={setList}
      />
      {list === 'find' ? (
        <Field
          label={t('search')}
          icon={MagnifyingGlassIcon}
          value={typed}
          maxLength={CLAN_LIMITS.longestClanName}
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={setTyped}
        />
      ) : (
        <Text type="small" color="secondText" centred>
          {t('weekExplained')}
        </Text>
      )}
    </>
  );

  return (
    <PageFrame
      grouped
      top={<TopBar title={t('title')} />}
      footer={
        !clanId && (
          <Button
            label={t('create')}
            icon={PlusIcon}
            onPress={() => navigation.navigate('EditClan', {})}
          />
        )
      }
    >
      <PagedList
        paged={lists[list]}
        failedTitle={t('loadFailed')}
        header={header}
        empty={<EmptyState icon={UserGroupIcon} {...t(`none.${list}`, { returnObjects: true })} />}
        renderRow={(clan) => (
          <ClanCard
            clan={clan}
            place={list === 'week' ? placeIn(lists.week.rows, clan.weeklyKm) : undefined}
          />
        )}
      />
    </PageFrame>
  );
}
