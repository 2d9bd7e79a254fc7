import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import ArrowUturnLeftIcon from 'react-native-heroicons/outline/ArrowUturnLeftIcon';
import AtSymbolIcon from 'react-native-heroicons/outline/AtSymbolIcon';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import ChatBubbleOvalLeftIcon from 'react-native-heroicons/outline/ChatBubbleOvalLeftIcon';
import HeartIcon from 'react-native-heroicons/outline/HeartIcon';
import TrophyIcon from 'react-native-heroicons/outline/TrophyIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

import { Card } from '@/components/ui/Card';
import type { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/layout';
import type { Notification, NotificationKind } from '@/domain/inbox/notification';
import { themedStyles } from '@/lib/hooks/useTheme';
import { wordNotification } from '@/lib/i18n/wordNotification';

const ICONS: Partial<Record<NotificationKind, Icon>> = {
  like: HeartIcon,
  comment: ChatBubbleOvalLeftIcon,
  reply: ArrowUturnLeftIcon,
  mention: AtSymbolIcon,
  follow: UserPlusIcon,
  rank: TrophyIcon,
};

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
        {picture ?? (
          <IconDisc
            icon={ICONS[news.kind] ?? BellIcon}
            tone={news.kind === 'rank' ? 'gold' : 'tint'}
          />
        )}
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
