import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RiderAvatar } from '@/components/profile/RiderAvatar';
import { SIZE, SPACE } from '@/constants/layout';
import type { Notification } from '@/domain/inbox/notification';
import { useAgo } from '@/lib/hooks/useFormat';
import { useOpenLink } from '@/lib/hooks/useLinks';
import { useIsShutOut } from '@/lib/hooks/useRiders';

import { NewsCard } from './NewsCard';

export function NotificationRow({ news }: { readonly news: Notification }): ReactElement | null {
  const { actorId, actorName } = news;
  const when = useAgo(news.createdAt);
  const open = useOpenLink();
  if (useIsShutOut(actorId)) return null;

  return (
    <NewsCard
      news={news}
      picture={actorId && <RiderAvatar riderId={actorId} name={actorName} size={SIZE.touch} />}
      when={when}
      isNew={news.unread}
      style={styles.row}
      onPress={() => open(news.link)}
    />
  );
}

const styles = StyleSheet.create({ row: { marginBottom: SPACE.sm } });
