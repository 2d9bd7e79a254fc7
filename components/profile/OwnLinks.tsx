import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/layout';
import { MOST_COUNTED_FOLLOWERS } from '@/domain/rider/rider';
import { useFollowerCount } from '@/lib/hooks/useFollows';
import { useFormat } from '@/lib/hooks/useFormat';
import { themedStyles } from '@/lib/hooks/useTheme';
import { useTies } from '@/lib/hooks/useTies';
import { useSession } from '@/providers/contexts';

/** The foot of the rider's own card: their posts, their followers and whom they follow. */
export function OwnLinks(): ReactElement {
  const { t } = useTranslation(['profile', 'feed']);
  const { navigate } = useNavigation();
  const { riderId } = useSession();
  const styles = useStyles();
  const format = useFormat();
  const counts = { followers: useFollowerCount(), following: useTies().following.length };

  function linkTo(side: keyof typeof counts) {
    const count = counts[side];
    const onPress = (): void => navigate('Follows', { side });
    if (count === undefined) return { label: t(`follows.${side}.title`), onPress };
    const isCapped = side === 'followers' && count >= MOST_COUNTED_FOLLOWERS;
    const number = format.count(count) + (isCapped ? '+' : '');
    return { label: t(`follows.${side}.counted`, { count, number }), onPress };
  }

  const posts = { label: t('feed:posts'), onPress: () => navigate('Rider', { id: riderId }) };
  return (
    <View style={styles.links}>
      {[posts, linkTo('followers'), linkTo('following')].map((link, index) => (
        <Press key={index} {...link} style={styles.link}>
          <Text type="smallLabel" color="tint" centred>
            {link.label}
          </Text>
        </Press>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACE.lg,
    marginBottom: -SPACE.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  link: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.sm,
  },
}));
