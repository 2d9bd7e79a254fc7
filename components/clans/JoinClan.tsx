import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Text } from '@/components/ui/Text';
import { type Clan, CLAN_LIMITS } from '@/domain/clans/clan';
import { type RosterChange, useProposals, useRosterChange } from '@/lib/hooks/useClans';
import { useSession } from '@/providers/contexts';

/** What a rider outside the clan can do about that. */
export function JoinClan({ clan }: { readonly clan: Clan }): ReactElement {
  const { t } = useTranslation('clans');
  const { riderId } = useSession();
  const change = useRosterChange();
  const status = useProposals(null).data?.find(({ clanId }) => clanId === clan.id)?.status;
  const full = clan.memberCount >= CLAN_LIMITS.mostMembers;

  const doing = (step: RosterChange['step']) => ({
    busy: change.isPending && change.variables.step === step,
    onPress: () => change.mutate({ step, clanId: clan.id, riderId }),
  });
  const propose = (
    <Button
      label={t(full ? 'full' : status ? 'accept' : 'request')}
      disabled={full}
      {...doing('proposeMember')}
    />
  );
  if (!status) return propose;

  return (
    <>
      <Text type="small" color="secondText" centred aria-live="polite">
        {t(`standing.${status}`)}
      </Text>
      <Columns stacking>
        <Button
          label={t(status === 'invited' ? 'decline' : 'withdraw')}
          look="tonal"
          {...doing('dropMember')}
        />
        {status === 'invited' && propose}
      </Columns>
    </>
  );
}
