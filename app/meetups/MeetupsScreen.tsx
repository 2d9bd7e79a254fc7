import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import { PageFrame } from '@/components/layout/PageFrame';
import { TopBar } from '@/components/layout/TopBar';
import { MeetupRow } from '@/components/meetups/MeetupRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Segmented } from '@/components/ui/Segmented';
import { MEETUP_LIMITS } from '@/domain/meetups/meetup';
import { useFormat } from '@/lib/hooks/useFormat';
import { useNearbyMeetups, useOwnMeetups } from '@/lib/hooks/useMeetups';

import type { ScreenProps } from '../navigation/Stack';

const LISTS = ['nearby', 'going'] as const;

export function MeetupsScreen({ navigation }: ScreenProps<'Meetups'>): ReactElement {
  const { t } = useTranslation('meetups');
  const range = useFormat().gap(MEETUP_LIMITS.nearbyM);
  const [list, setList] = useState<(typeof LISTS)[number]>('nearby');
  const lists = {
    nearby: useNearbyMeetups({ staleTime: 0 }),
    going: useOwnMeetups({ staleTime: 0, enabled: list === 'going' }),
  };

  return (
    <PageFrame
      grouped
      top={<TopBar title={t('title')} />}
      footer={
        <Button
          label={t('plan')}
          icon={PlusIcon}
          onPress={() => navigation.navigate('EditMeetup', {})}
        />
      }
    >
      <PagedList
        paged={lists[list]}
        failedTitle={t('loadFailed')}
        header={
          <Segmented
            label={t('title')}
            options={LISTS.map((value) => ({ value, label: t(`lists.${value}`) }))}
            value={list}
            onChange={setList}
          />
        }
        empty={
          <EmptyState
            icon={CalendarDaysIcon}
            title={t(`none.${list}.title`)}
            body={t(`none.${list}.body`, { range })}
          />
        }
        renderRow={(meetup) => <MeetupRow meetup={meetup} />}
      />
    </PageFrame>
  );
}
