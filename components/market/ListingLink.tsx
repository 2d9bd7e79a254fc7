import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ShoppingBagIcon from 'react-native-heroicons/outline/ShoppingBagIcon';

import { Picture } from '@/components/media/Picture';
import { CardRow } from '@/components/ui/CardRow';
import { IconDisc } from '@/components/ui/IconDisc';
import { RADIUS, SIZE } from '@/constants/layout';
import { useFormat } from '@/lib/hooks/useFormat';
import { useListing } from '@/lib/hooks/useMarket';
import { useNow } from '@/lib/hooks/useNow';

import { standingOf } from './standing';

/** A listing inside a message, as it stands now. */
export function ListingLink({ id }: { readonly id: string }): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const listing = useListing(id).data;
  const cover = listing?.photos[0];

  function detail(): string {
    if (!listing) return t(listing === null ? 'unavailable' : 'openListing');
    const standing = standingOf(listing, now);
    const isOver = standing !== null && standing !== 'featured';
    return [format.price(listing), ...(isOver ? [t(`standing.${standing}`)] : [])].join(' · ');
  }

  return (
    <CardRow
      picture={
        cover ? (
          <Picture media={cover} style={styles.cover} />
        ) : (
          <IconDisc icon={ShoppingBagIcon} large />
        )
      }
      title={listing?.title ?? t('listing')}
      detail={detail()}
      onPress={() => navigation.navigate('Listing', { id })}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: SIZE.badge, height: SIZE.badge, borderRadius: RADIUS.field },
});
