import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast } from 'sonner-native';

import { SPACE } from '@/constants/layout';
import { ShownContext } from '@/lib/hooks/useIsOnScreen';
import { useOnline } from '@/lib/hooks/useOnline';
import type { Paged } from '@/lib/hooks/usePages';

import { Unloaded } from './Unloaded';

type Passed =
  'getItemType' | 'onEndReachedThreshold' | 'viewabilityConfig' | 'onViewableItemsChanged';

export interface PagedListProps<Row> extends Pick<FlashListProps<Row>, Passed> {
  readonly paged: Paged<Row>;
  readonly failedTitle: string;
  readonly header?: ReactNode;
  /** Shown only once the server has said that there is nothing. */
  readonly empty: ReactNode;
  readonly ref?: Ref<FlashListRef<Row>>;
  /** Rows are recycled, so they keep no state but through `useRecyclingState`. */
  renderRow(row: Row, index: number): ReactElement | null;
}

/** An endless list with pull to refresh, and its loading, empty and error states. */
export function PagedList<Row extends { readonly id: string }>(
  props: PagedListProps<Row>,
): ReactElement {
  const { paged, failedTitle, header, empty, renderRow, ...list } = props;
  const { query, rows } = paged;
  const { t } = useTranslation();
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const tabBar = use(BottomTabBarHeightContext);
  const covered = tabBar ?? insets.bottom;
  // Under a top bar, it starts as far down as a page does.
  const paddingTop = tabBar === undefined ? (header ? SPACE.md : SPACE.xs) : 0;
  const shown = use(ShownContext);
  const [pulled, setPulled] = useState(false);
  // The list reports its end once. A page that adds no row to it must still be followed by the next.
  const [endReachedAt, setEndReachedAt] = useState(0);
  if (endReachedAt > 0 && rows.length > endReachedAt) setEndReachedAt(0);
  const { fetchNextPage } = query;
  const isIdle = query.fetchStatus === 'idle' && !query.isFetchNextPageError;
  const wantsMore =
    shown && query.hasNextPage && isIdle && (rows.length === 0 || rows.length === endReachedAt);

  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [fetchNextPage, wantsMore, query.data]);

  async function refresh(): Promise<void> {
    setEndReachedAt(0);
    setPulled(true);
    if (!online || !(await paged.refresh())) toast.error(t('failures.unreachable'));
    setPulled(false);
  }

  // A list that was empty when it was last read may not be so now.
  const inDoubt = query.isError || (query.isFetching && !query.isFetchedAfterMount);
  const incomplete = !query.data || query.hasNextPage || (rows.length === 0 && inDoubt);
  const rest = { ...query, refetch: query.hasNextPage ? fetchNextPage : query.refetch };
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={<View style={[styles.header, { paddingTop }]}>{header}</View>}
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom: covered + SPACE.lg }]}>
          {incomplete && <Unloaded query={rest} failedTitle={failedTitle} rows={3} />}
          {!incomplete && rows.length === 0 && empty}
        </View>
      }
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      // iOS ignores a tap on the status bar if two lists would answer it.
      scrollsToTop={shown}
      refreshing={pulled}
      onRefresh={refresh}
      onEndReached={() => setEndReachedAt(rows.length)}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg },
  header: { gap: SPACE.md, paddingBottom: SPACE.sm },
  footer: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.sm },
});
