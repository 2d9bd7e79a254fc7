import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gallery } from '@/components/media/Gallery';
import { RiderText } from '@/components/social/RiderText';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { ALIGN } from '@/constants/typography';
import type { Listing } from '@/domain/market/listing';
import { useFormat } from '@/lib/hooks/useFormat';
import { useNow } from '@/lib/hooks/useNow';

import { standingOf } from './standing';
import { StandingChip } from './StandingChip';

/** What is for sale, in full. */
export function ListingCard({ listing }: { readonly listing: Listing }): ReactElement {
  const { photos, title, category, condition, description } = listing;
  const { t } = useTranslation('market');
  const format = useFormat();
  const standing = standingOf(listing, useNow());
  return (
    <Card style={styles.card}>
      <Gallery media={photos} />
      <View style={styles.words}>
        {standing && <StandingChip standing={standing} />}
        <Text type="display">{format.price(listing)}</Text>
        <RiderText type="heading" role="heading" text={title} style={styles.title} />
        <Text type="small" color="secondText">
          {[t(`categories.${category}`), t(`conditions.${condition}`)].join(' · ')}
        </Text>
        {description !== '' && <RiderText text={description} style={styles.description} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  words: { gap: SPACE.xs, padding: SPACE.lg },
  title: { textAlign: ALIGN.start },
  description: { marginTop: SPACE.sm },
});
