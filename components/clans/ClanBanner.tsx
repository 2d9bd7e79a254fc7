import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { BRAND } from '@/constants/colors';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { type Clan, CLAN_LIMITS } from '@/domain/clans/clan';
import { weeklyKmIn } from '@/domain/clans/table';
import { weekOf } from '@/domain/ranking/ranking';
import { useFormat } from '@/lib/hooks/useFormat';
import { useNow } from '@/lib/hooks/useNow';
import { themedStyles } from '@/lib/hooks/useTheme';

import { ClanEmblem } from './ClanEmblem';

export function ClanBanner({ clan }: { readonly clan: Clan }): ReactElement {
  const { t } = useTranslation('clans');
  const styles = useStyles();
  const format = useFormat();
  const km = weeklyKmIn(clan, weekOf(useNow()));
  return (
    <View>
      <View style={styles.banner}>
        <View style={styles.ring}>
          <ClanEmblem clan={clan} size={SIZE.thumbnail} />
        </View>
        <Text type="display" color="onFill" role="heading" centred>
          {clan.name}
        </Text>
        <Text type="caption" color="onFill" centred>
          {clan.tag}
        </Text>
      </View>
      <Card style={styles.figures}>
        <Columns>
          <Figure centred label={t('lists.week')} {...format.roughDistance(km)} />
          <Figure
            centred
            label={t('members')}
            value={format.count(clan.memberCount)}
            unit={t('outOf', CLAN_LIMITS)}
          />
        </Columns>
      </Card>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    gap: SPACE.xs,
    padding: SPACE.xl,
    paddingBottom: SPACE.lg + RADIUS.card,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
    backgroundColor: BRAND.teal,
  },
  ring: {
    alignSelf: 'center',
    marginBottom: SPACE.xs,
    padding: SPACE.hair,
    borderRadius: SPACE.xl,
    backgroundColor: colors.onFill,
  },
  figures: { marginTop: -RADIUS.card },
}));
