import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import { useStore } from 'zustand';

import { DiscoverFeed } from '@/components/feed/DiscoverFeed';
import { FollowingFeed } from '@/components/feed/FollowingFeed';
import { InboxButton } from '@/components/inbox/InboxButton';
import { Pane } from '@/components/layout/Pane';
import { TabPage } from '@/components/layout/TabPage';
import { IconButton } from '@/components/ui/IconButton';
import { Segmented } from '@/components/ui/Segmented';
import { Unloaded } from '@/components/ui/Unloaded';
import { useOwnRider } from '@/lib/hooks/useRiders';
import { useTies } from '@/lib/hooks/useTies';
import { useUnsent } from '@/lib/hooks/useUnsent';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

const FEEDS = ['following', 'discover'] as const;

export function FeedScreen({ navigation }: ScreenProps<'Feed'>): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const profile = useOwnRider();
  const { following, clanmates } = useTies();
  const isPosting = useUnsent('post').length > 0;
  const postedId = useStore(useSession().composer.posted);
  const isNewcomer = following.length + clanmates.length === 0 && !isPosting && !postedId;
  const [shown, setShown] = useState({
    feed: FEEDS[isNewcomer ? 1 : 0] as (typeof FEEDS)[number],
    postedId,
    follows: following.length,
  });
  const show = (feed: typeof shown.feed): void =>
    setShown({ feed, postedId, follows: following.length });
  if (shown.postedId !== postedId) show('following');
  // Following is read again after a follow, which can wait until it is shown.
  const keepsFollowing = shown.feed === 'following' || following.length <= shown.follows;

  return (
    <TabPage
      title={t('common:tabs.feed')}
      actions={
        <>
          <InboxButton />
          <IconButton
            label={t('compose.title')}
            icon={PlusIcon}
            look="filled"
            onPress={() => navigation.navigate('Compose')}
          />
        </>
      }
      pinned={
        <Segmented
          label={t('common:tabs.feed')}
          options={FEEDS.map((value) => ({ value, label: t(value) }))}
          value={shown.feed}
          onChange={show}
        />
      }
    >
      {keepsFollowing && (
        // The key starts the list again at its top, where the new post is.
        <Pane key={postedId} shown={shown.feed === 'following'}>
          <FollowingFeed onDiscover={() => show('discover')} />
        </Pane>
      )}
      <Pane shown={shown.feed === 'discover'}>
        {profile.data ? (
          <DiscoverFeed city={profile.data.homeCity} />
        ) : (
          <Unloaded query={profile} failedTitle={t('loadFailed')} rows={3} />
        )}
      </Pane>
    </TabPage>
  );
}
