import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClanBanner } from '@/components/clans/ClanBanner';
import { ClanMenu } from '@/components/clans/ClanMenu';
import { JoinClan } from '@/components/clans/JoinClan';
import { ManageRow } from '@/components/clans/ManageRow';
import { WeeklyTable } from '@/components/clans/WeeklyTable';
import { GroupChatRow } from '@/components/groups/GroupChatRow';
import { MemberList } from '@/components/groups/MemberList';
import { Absent } from '@/components/layout/Absent';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { pathTo } from '@/domain/links';
import { useLiveClan } from '@/lib/hooks/useClans';
import { useReading } from '@/lib/hooks/useInbox';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

export function ClanScreen({ route }: ScreenProps<'Clan'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation('clans');
  const { riderId } = useSession();
  const query = useLiveClan(id);
  const clan = query.data;
  useReading(pathTo('clans', id));
  if (!clan) return <Absent title={t('one')} query={query} />;

  const isMember = clan.memberIds.includes(riderId);
  return (
    <Page
      grouped
      top={<TopBar title={t('one')} trailing={<ClanMenu clan={clan} />} />}
      footer={!isMember && <JoinClan clan={clan} />}
    >
      <ClanBanner clan={clan} />
      {isMember && (
        <RowGroup>
          <GroupChatRow kind="clan" id={id} title={t('chat')} />
          {clan.leaderId === riderId && <ManageRow id={id} />}
        </RowGroup>
      )}
      <WeeklyTable clan={clan} />
      <MemberList
        caption={t('members')}
        riderIds={clan.memberIds}
        head={{ id: clan.leaderId, role: t('leader') }}
      />
    </Page>
  );
}
