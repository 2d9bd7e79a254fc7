import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/layout';
import type { Notification } from '@/domain/inbox/notification';
import { themedStyles } from '@/lib/hooks/useTheme';
import { wordNotification } from '@/lib/i18n/wordNotification';

import { emblemOf } from './emblemOf';

interface Props {
  readonly news: Notification;
  /** In place of the icon of its kind. */
  readonly picture?: ReactNode;
  readonly when?: string;
  readonly isNew?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function NewsCard({ news, picture, when, isNew, style, onPress }: Props): ReactElement {
  const { t, i18n } = useTranslation('inbox');
  const styles = useStyles();
  const { title, body } = wordNotification(i18n, news);
  return (
    <Press
      label={[isNew && t('new'), title, body, when].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Card style={[styles.card, style]}>
        {picture ?? <IconDisc {...emblemOf(news.kind)} />}
        <View style={styles.words}>
          <Text type="smallLabel">{title}</Text>
          {body !== '' && (
            <Text type="small" numberOfLines={2}>
              {body}
            </Text>
          )}
          {when !== undefined && (
            <Text type="note" color="secondText">
              {when}
            </Text>
          )}
        </View>
        {isNew && <View style={styles.dot} />}
      </Card>
    </Press>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  words: { flex: 1, gap: SPACE.hair },
  dot: {
    width: SPACE.sm,
    height: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
}));
