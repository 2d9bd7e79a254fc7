import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Segmented } from '@/components/ui/Segmented';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { useFormat } from '@/lib/hooks/useFormat';
import { useTies } from '@/lib/hooks/useTies';
import type { RidersOnMap } from '@/lib/stores/ridersOnMap';

import { type Choosing, NearbyRow } from './NearbyRow';

const FILTERS = ['everyone', 'friends', 'clanmates'] as const;

interface Props extends RidersOnMap, Choosing {
  /** Scrolls with the riders. */
  readonly foot: ReactElement | null;
}

export function NearbyList({ status, riders, foot, ...choosing }: Props): ReactElement {
  const { t } = useTranslation('map');
  const ties = useTies();
  const scrollable = useBottomSheetScrollableCreator();
  const range = useFormat().gap(LIVE_LIMITS.rangeM);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('everyone');
  const wanted = filter === 'everyone' ? null : new Set(ties[filter]);

  return (
    <>
      <View style={styles.inset}>
        <Segmented
          label={t('nearby.show')}
          options={FILTERS.map((value) => ({ value, label: t(`nearby.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <FlashList
        data={wanted ? riders.filter((rider) => wanted.has(rider.riderId)) : riders}
        keyExtractor={(rider) => rider.riderId}
        renderItem={({ item }) => <NearbyRow rider={item} {...choosing} />}
        renderScrollComponent={scrollable}
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={foot}
        ListEmptyComponent={
          <View style={styles.empty}>
            {status === 'loading' ? (
              <Skeleton rows={3} />
            ) : (
              <Text color="secondText" centred>
                {t(`nearby.none.${status === 'failed' ? status : filter}`, { range })}
              </Text>
            )}
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  empty: { padding: SPACE.xl },
});
