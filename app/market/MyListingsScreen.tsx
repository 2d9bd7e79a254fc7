import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageFrame } from '@/components/layout/PageFrame';
import { TopBar } from '@/components/layout/TopBar';
import { ListingGrid } from '@/components/market/ListingGrid';
import { NoListings } from '@/components/market/NoListings';
import { SellButton } from '@/components/market/SellButton';
import { useFormat } from '@/lib/hooks/useFormat';
import { useOwnListings } from '@/lib/hooks/useMarket';
import { useNow } from '@/lib/hooks/useNow';

export function MyListingsScreen(): ReactElement {
  const { t } = useTranslation('market');
  const format = useFormat();
  const now = useNow();
  const paged = useOwnListings();
  return (
    <PageFrame grouped top={<TopBar title={t('mine')} trailing={<SellButton />} />}>
      <ListingGrid
        paged={paged}
        empty={<NoListings reason="mine" />}
        detailOf={({ createdAt }) => format.ago(createdAt, now)}
      />
    </PageFrame>
  );
}
