import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ChatIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';

import { Button } from '@/components/ui/Button';
import { directId } from '@/domain/chat/conversation';
import { isForSale, type Listing } from '@/domain/market/listing';
import { useChangeListing } from '@/lib/hooks/useMarket';
import { useNow } from '@/lib/hooks/useNow';
import { useSession } from '@/providers/contexts';

/** A listing's main button: the buyer's, or the seller's. */
export function ListingAction({ listing }: { readonly listing: Listing }): ReactElement | null {
  const { id, sellerId } = listing;
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { riderId } = useSession();
  const change = useChangeListing(id);
  const forSale = isForSale(listing, useNow());

  if (sellerId === riderId && !listing.hidden)
    return (
      <Button
        label={t(forSale ? 'selling.markSold' : 'selling.relist')}
        busy={change.isPending}
        onPress={() => change.mutate(forSale ? 'sold' : 'relist')}
      />
    );
  if (!forSale) return null;
  return (
    <Button
      label={t('detail.message')}
      icon={ChatIcon}
      onPress={() =>
        navigation.navigate('Chat', { id: directId(riderId, sellerId), listingId: id })
      }
    />
  );
}
