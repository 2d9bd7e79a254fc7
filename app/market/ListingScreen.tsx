import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Absent } from '@/components/layout/Absent';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { ListingAction } from '@/components/market/ListingAction';
import { ListingArea } from '@/components/market/ListingArea';
import { ListingCard } from '@/components/market/ListingCard';
import { ListingMenu } from '@/components/market/ListingMenu';
import { SafetyNote } from '@/components/market/SafetyNote';
import { SellerCard } from '@/components/market/SellerCard';
import { Byline } from '@/components/social/Byline';
import { Section } from '@/components/ui/Section';
import { useAgo } from '@/lib/hooks/useFormat';
import { useListing } from '@/lib/hooks/useMarket';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

export function ListingScreen({ route }: ScreenProps<'Listing'>): ReactElement {
  const { t } = useTranslation('market');
  const { riderId } = useSession();
  const query = useListing(route.params.id, { fresh: true });
  const listing = query.data;
  const when = useAgo(listing?.createdAt ?? 0);
  if (!listing) return <Absent title={t('listing')} query={query} />;

  const isOwn = listing.sellerId === riderId;
  return (
    <Page
      grouped
      top={<TopBar title={t('listing')} trailing={<ListingMenu listing={listing} />} />}
      footer={<ListingAction listing={listing} />}
    >
      <ListingCard listing={listing} />
      {isOwn ? (
        <SellerCard listing={listing} />
      ) : (
        <Section caption={t('detail.seller')}>
          <Byline riderId={listing.sellerId} detail={t('detail.listed', { when })} />
        </Section>
      )}
      <SafetyNote />
      <ListingArea listing={listing} isOwn={isOwn} />
    </Page>
  );
}
