import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Clan } from '@/domain/clans/clan';
import { useClanOfRider, useLiveClan, useProposals, useRosterChange } from '@/lib/hooks/useClans';
import { useTies } from '@/lib/hooks/useTies';
import { useSession } from '@/providers/contexts';

import { ClanRow } from './ClanRow';
import { OwnClan } from './OwnClans';

interface Props {
  readonly riderId: string;
}

function Invite({ clan, riderId }: Props & { readonly clan: Clan }): ReactElement {
  const { t } = useTranslation('clans');
  const change = useRosterChange();
  const status = useProposals(clan.id).data?.find(({ userId }) => userId === riderId)?.status;
  return (
    <Button
      label={t(`invite.${status ?? 'none'}`, { name: clan.name })}
      icon={status === 'invited' ? CheckIcon : UserPlusIcon}
      look="tonal"
      disabled={status === 'invited'}
      busy={change.isPending}
      onPress={() => change.mutate({ step: 'proposeMember', clanId: clan.id, riderId })}
    />
  );
}

function InviteIfLeading({ clanId, riderId }: Props & { clanId: string }): ReactElement | null {
  const clan = useLiveClan(clanId).data;
  return clan?.leaderId === useSession().riderId ? <Invite clan={clan} riderId={riderId} /> : null;
}

function ClanOfOutsider({ riderId }: Props): ReactElement | null {
  const { t } = useTranslation('clans');
  const { clanId } = useTies();
  const clan = useClanOfRider(riderId).data;
  if (clan === null && clanId) return <InviteIfLeading clanId={clanId} riderId={riderId} />;
  if (!clan) return null;
  return (
    <RowGroup>
      <ClanRow clan={clan} detail={t(clan.leaderId === riderId ? 'leads' : 'belongs')} />
    </RowGroup>
  );
}

/** On a profile: the rider's clan or, to a leader, a way to invite one who has none. */
export function ClanOfRider({ riderId }: Props): ReactElement {
  const { clanId, clanmates } = useTies();
  const isInOwn = riderId === useSession().riderId || clanmates.includes(riderId);
  return clanId && isInOwn ? <OwnClan id={clanId} /> : <ClanOfOutsider riderId={riderId} />;
}
