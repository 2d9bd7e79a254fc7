import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { useProposals } from '@/lib/hooks/useClans';
import { useTies } from '@/lib/hooks/useTies';

import { ClanRowById } from './ClanRow';

export function OwnClan({ id }: { readonly id: string }): ReactElement {
  const { t } = useTranslation('clans');
  return (
    <RowGroup>
      <ClanRowById id={id} detail={t('yours')} />
    </RowGroup>
  );
}

function Prospects(): ReactElement | null {
  const { t } = useTranslation('clans');
  const proposals = useProposals(null).data ?? [];
  if (proposals.length === 0) return null;
  return (
    <RowGroup>
      {proposals.map(({ clanId, status }) => (
        <ClanRowById key={clanId} id={clanId} detail={t(`standing.${status}`)} />
      ))}
    </RowGroup>
  );
}

/** The rider's clan or, without one, those that they have asked or been invited to join. */
export function OwnClans(): ReactElement {
  const { clanId } = useTies();
  return clanId ? <OwnClan id={clanId} /> : <Prospects />;
}
