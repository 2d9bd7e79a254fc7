import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import ChatBubbleOvalLeftIcon from 'react-native-heroicons/outline/ChatBubbleOvalLeftIcon';
import HeartOutline from 'react-native-heroicons/outline/HeartIcon';
import HeartSolid from 'react-native-heroicons/solid/HeartIcon';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/layout';
import { FADE_MS, SPRING } from '@/constants/motion';
import type { SeenPost } from '@/domain/feed/post';
import { useFormat } from '@/lib/hooks/useFormat';
import { useShareLink } from '@/lib/hooks/useShareLink';
import { useColors } from '@/lib/hooks/useTheme';
import { useSend } from '@/lib/hooks/useUnsent';
import { SUBJECT } from '@/lib/services/outbox/parcel';

interface Props {
  readonly post: SeenPost;
  onComment(): void;
}

const BEAT_SCALE = 1.35;

export function Reactions({ post, onComment }: Props): ReactElement {
  const { t } = useTranslation('feed');
  const colors = useColors();
  const format = useFormat();
  const send = useSend();
  const share = useShareLink();
  const { id, liked, likeCount, commentCount } = post;
  const Heart = liked ? HeartSolid : HeartOutline;
  const quiet = { size: SIZE.tabIcon, color: colors.secondText };
  const scale = useSharedValue(1);
  const beating = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleLike(): void {
    const swell = withTiming(BEAT_SCALE, { duration: FADE_MS });
    if (!liked) scale.set(withSequence(swell, withSpring(1, SPRING.move)));
    void send(SUBJECT.like(id), 'like', { postId: id, liked: !liked });
  }

  return (
    <View style={styles.row}>
      <Press
        label={t(liked ? 'unlike' : 'like', { count: likeCount })}
        style={styles.action}
        onPress={toggleLike}
      >
        <Animated.View style={beating}>
          <Heart {...quiet} {...(liked && { color: colors.danger })} />
        </Animated.View>
        <Text type="smallLabel" color={liked ? 'danger' : 'secondText'}>
          {likeCount > 0 && format.count(likeCount)}
        </Text>
      </Press>
      <Press
        label={t('commentCount', { count: commentCount })}
        style={styles.action}
        onPress={onComment}
      >
        <ChatBubbleOvalLeftIcon {...quiet} />
        <Text type="smallLabel" color="secondText">
          {commentCount > 0 && format.count(commentCount)}
        </Text>
      </Press>
      <Press
        label={t('shareLink')}
        style={[styles.action, styles.last]}
        onPress={() => share('posts', id)}
      >
        <ArrowUpTrayIcon {...quiet} size={SIZE.icon} />
      </Press>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs, margin: -SPACE.sm },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    // Room for a count, so that the first like moves nothing.
    minWidth: SIZE.field,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.sm,
  },
  last: { justifyContent: 'flex-end', marginStart: 'auto' },
});
