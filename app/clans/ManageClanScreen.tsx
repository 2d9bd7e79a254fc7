import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import UserMinusIcon from 'react-native-heroicons/outline/UserMinusIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

import { OpenProposals } from '@/components/clans/OpenProposals';
import { MemberList } from '@/components/groups/MemberList';
import { Absent } from '@/components/layout/Absent';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { useConfirm } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MenuItem } from '@/components/ui/Menu';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLiveClan, useRosterChange } from '@/lib/hooks/useClans';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

const POWERS = [
  { step: 'handOverClan', icon: StarIcon, danger: false },
  { step: 'dropMember', icon: UserMinusIcon, danger: true },
] as const;

export function ManageClanScreen({ navigation, route }: ScreenProps<'ManageClan'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation('clans');
  const session = useSession();
  const confirm = useConfirm();
  const change = useRosterChange();
  const query = useLiveClan(id);
  const clan = query.data;
  if (!clan) return <Absent title={t('manage.title')} query={query} />;

  const powersOver = (riderId: string, name: string): MenuItem[] =>
    POWERS.map(({ step, ...look }) => {
      const question = {
        title: t(`manage.${step}.title`, { name }),
        body: t(`manage.${step}.body`),
        action: t(`manage.${step}.action`),
      };
      const onPress = async () =>
        (await confirm(question)) && change.mutate({ step, clanId: id, riderId });
      return { ...look, label: question.action, onPress };
    });

  return (
    <Page grouped top={<TopBar title={t('manage.title')} />}>
      {clan.leaderId === session.riderId ? (
        <>
          <RowGroup>
            <Row
              icon={UserPlusIcon}
              title={t('manage.invite')}
              detail={t('manage.inviteHow')}
              onPress={() => navigation.navigate('FindRiders')}
            />
            <Row
              icon={PencilSquareIcon}
              title={t('edit')}
              onPress={() => navigation.navigate('EditClan', { id })}
            />
          </RowGroup>
          <OpenProposals clanId={id} />
          <MemberList
            caption={t('members')}
            riderIds={clan.memberIds}
            head={{ id: clan.leaderId, role: t('leader') }}
            powersOver={powersOver}
          />
        </>
      ) : (
        <EmptyState icon={StarIcon} {...t('manage.handedOver', { returnObjects: true })} />
      )}
    </Page>
  );
}
