import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTimeline } from '@/lib/hooks/useTimeline';
import { useUnsent } from '@/lib/hooks/useUnsent';
import { useSession } from '@/providers/contexts';

import { LiveFeed } from './LiveFeed';
import { PendingPost } from './PendingPost';

export function FollowingFeed({ onDiscover }: { onDiscover(): void }): ReactElement {
  const { t } = useTranslation('feed');
  const timeline = { kind: 'home', of: useSession().riderId } as const;
  const paged = useTimeline(timeline);
  const pending = useUnsent(
    'post',
    ({ content }) => !paged.rows.some(({ id }) => id === content.id),
  );

  return (
    <LiveFeed
      timeline={timeline}
      paged={paged}
      header={
        <View>
          {[...pending].reverse().map((parcel) => (
            <PendingPost key={parcel.subject} parcel={parcel} />
          ))}
        </View>
      }
      empty={
        pending.length === 0 && (
          <EmptyState icon={UserGroupIcon} {...t('empty.following', { returnObjects: true })}>
            <Button label={t('empty.discover')} look="tonal" size="small" onPress={onDiscover} />
          </EmptyState>
        )
      }
    />
  );
}
