import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { MemberRow } from '@/components/groups/MemberRow';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Unloaded } from '@/components/ui/Unloaded';
import type { ClanRequest } from '@/domain/clans/clan';
import { useProposals, useRosterChange } from '@/lib/hooks/useClans';
import { useColors } from '@/lib/hooks/useTheme';

const STATUSES = ['requested', 'invited'] as const;

function Answers({ proposal, name }: { proposal: ClanRequest; name: string }): ReactElement {
  const { clanId, userId: riderId, status } = proposal;
  const { t } = useTranslation(['clans', 'common']);
  const colors = useColors();
  const change = useRosterChange();
  if (change.isPending)
    return <ActivityIndicator color={colors.tint} aria-label={t('common:sending.underWay')} />;
  return (
    <>
      <IconButton
        label={t(`manage.${status}.drop`, { name })}
        icon={XMarkIcon}
        onPress={() => change.mutate({ step: 'dropMember', clanId, riderId })}
      />
      {status === 'requested' && (
        <IconButton
          label={t('manage.requested.accept', { name })}
          icon={CheckIcon}
          look="filled"
          onPress={() => change.mutate({ step: 'proposeMember', clanId, riderId })}
        />
      )}
    </>
  );
}

/** The requests that a leader has yet to answer, and the invitations that riders have. */
export function OpenProposals({ clanId }: { readonly clanId: string }): ReactElement {
  const { t } = useTranslation('clans');
  const query = useProposals(clanId);
  const proposals = query.data;
  if (!proposals) return <Unloaded query={query} failedTitle={t('manage.loadFailed')} rows={1} />;

  return (
    <>
      {STATUSES.filter((status) => proposals.some((one) => one.status === status)).map((status) => (
        <RowGroup key={status} caption={t(`manage.${status}.title`)}>
          {proposals
            .filter((one) => one.status === status)
            .map((one) => (
              <MemberRow key={one.id} riderId={one.userId}>
                {(name) => <Answers proposal={one} name={name} />}
              </MemberRow>
            ))}
        </RowGroup>
      ))}
    </>
  );
}
