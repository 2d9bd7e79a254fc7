import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import ChatBubbleOvalLeftIcon from 'react-native-heroicons/outline/ChatBubbleOvalLeftIcon';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Unloaded } from '@/components/ui/Unloaded';
import { SPACE } from '@/constants/layout';
import { sortOf } from '@/domain/chat/conversation';
import { type ShownMessage, useMarkedRead, useMessages } from '@/lib/hooks/useThread';

import type { ThreadProps } from './ChatHeader';
import { MessageRow } from './MessageRow';
import { useFollowingEnd } from './useFollowingEnd';

/** New messages move the thread only for a rider who is at its end. */
const FROM_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

export function MessageList({ id, chat }: ThreadProps): ReactElement {
  const { t } = useTranslation('chat');
  const list = useRef<FlashListRef<ShownMessage>>(null);
  const messages = useMessages(id);
  const { query, rows } = messages;
  const { fetchNextPage, hasNextPage } = query;
  const following = useFollowingEnd(list, rows.at(-1)?.unsent?.subject);
  useMarkedRead(chat, messages);

  const mayReadOn = hasNextPage && query.fetchStatus === 'idle';
  // A whole page may be of removed messages, or of riders who are shut out.
  const mustReadOn = mayReadOn && !query.isError && rows.length === 0;
  useEffect(() => {
    if (mustReadOn) void fetchNextPage();
  }, [fetchNextPage, mustReadOn, query.data]);

  if (rows.length === 0) {
    const isEmpty = query.isPaused
      ? chat?.messageCount === 0
      : query.isSuccess && query.isFetchedAfterMount && !hasNextPage;
    return (
      <ScrollView contentContainerStyle={styles.nothing}>
        {isEmpty ? (
          <EmptyState icon={ChatBubbleOvalLeftIcon} {...t('noMessages', { returnObjects: true })} />
        ) : (
          <Unloaded query={query} failedTitle={t('messagesFailed')} rows={4} />
        )}
      </ScrollView>
    );
  }

  const readOn = (): void => void (mayReadOn && fetchNextPage());
  const earlier = (
    <Button
      label={t(query.isFetchNextPageError ? 'earlierFailed' : 'earlier')}
      look="plain"
      size="small"
      busy={query.isFetchingNextPage}
      disabled={query.isPaused}
      onPress={readOn}
    />
  );
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={(message) => message.id}
      getItemType={sortOf}
      renderItem={({ item, index }) => <MessageRow message={item} previous={rows[index - 1]} />}
      ListHeaderComponent={hasNextPage ? earlier : null}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_END}
      onStartReached={readOn}
      {...following}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg },
  nothing: { flexGrow: 1, padding: SPACE.lg },
});
