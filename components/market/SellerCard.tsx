import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import StarIcon from 'react-native-heroicons/solid/StarIcon';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Point } from '@/components/ui/Point';
import { isFeatured, isForSale, type Listing } from '@/domain/market/listing';
import { DAY_MS } from '@/domain/time';
import { useFormat } from '@/lib/hooks/useFormat';
import { useChangeListing } from '@/lib/hooks/useMarket';
import { useNow } from '@/lib/hooks/useNow';
import { useOwnRider } from '@/lib/hooks/useRiders';

/** For the seller alone: how long the listing has left, and featuring it. */
export function SellerCard({ listing }: { readonly listing: Listing }): ReactElement | null {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const change = useChangeListing(listing.id);
  const isFreeRider = useOwnRider().data?.isSubscriber === false;
  if (!isForSale(listing, now)) return null;

  const count = Math.max(1, Math.round(((listing.expiresAt ?? now) - now) / DAY_MS));
  return (
    <Card>
      <Point
        icon={ClockIcon}
        title={t('selling.daysLeft', { count })}
        body={t('selling.thenExpires')}
      />
      {isFeatured(listing, now) ? (
        <Point
          icon={StarIcon}
          tone="gold"
          title={t('selling.featuredTitle')}
          body={t('selling.featuredUntil', { when: format.moment(listing.featuredUntil ?? now) })}
        />
      ) : (
        <>
          <Point
            icon={StarIcon}
            title={t('selling.featureTitle')}
            body={t('selling.featureBody')}
          />
          <Button
            label={t('selling.feature')}
            look="tonal"
            size="small"
            busy={change.isPending}
            onPress={() =>
              isFreeRider ? navigation.navigate('Paywall') : change.mutate('feature')
            }
          />
        </>
      )}
    </Card>
  );
}
