import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/media/Picture';
import { Card } from '@/components/ui/Card';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/layout';
import type { Listing } from '@/domain/market/listing';
import { useFormat } from '@/lib/hooks/useFormat';
import { useNow } from '@/lib/hooks/useNow';
import { themedStyles, useIsCramped } from '@/lib/hooks/useTheme';

import { standingOf } from './standing';
import { StandingChip } from './StandingChip';

interface Props {
  readonly listing: Listing;
  readonly detail: string;
}

export function ListingTile({ listing, detail }: Props): ReactElement {
  const { t } = useTranslation('market');
  const styles = useStyles();
  const navigation = useNavigation();
  const price = useFormat().price(listing);
  const standing = standingOf(listing, useNow());
  const aspectRatio = useIsCramped() ? 3 / 2 : 1;
  const [cover] = listing.photos;
  const spoken = [listing.title, price, standing && t(`standing.${standing}`), detail];
  return (
    <Press
      label={spoken.filter(Boolean).join(', ')}
      style={styles.press}
      onPress={() => navigation.navigate('Listing', { id: listing.id })}
    >
      <Card style={styles.card}>
        <View style={[styles.cover, { aspectRatio }]}>
          {cover && <Picture media={cover} style={StyleSheet.absoluteFill} />}
          {standing && <StandingChip standing={standing} />}
        </View>
        <View style={styles.words}>
          <Text type="heading">{price}</Text>
          <Text type="small" numberOfLines={2} style={styles.title}>
            {listing.title}
          </Text>
          <Text type="note" color="secondText" numberOfLines={2}>
            {detail}
          </Text>
        </View>
      </Card>
    </Press>
  );
}

const useStyles = themedStyles((colors) => ({
  press: { flexGrow: 1, marginBottom: SPACE.sm },
  card: { flexGrow: 1, gap: 0, padding: 0 },
  cover: {
    width: '100%',
    padding: SPACE.sm,
    overflow: 'hidden',
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
    backgroundColor: colors.highlight,
  },
  words: { flexGrow: 1, gap: SPACE.hair, padding: SPACE.md },
  title: { flexGrow: 1 },
}));
