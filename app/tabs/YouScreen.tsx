import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { YouHeader } from '@/components/profile/YouHeader';
import { NoRides } from '@/components/ride/NoRides';
import { RideRow } from '@/components/ride/RideRow';
import { Unloaded } from '@/components/ui/Unloaded';
import { SPACE } from '@/constants/layout';
import { useEdges } from '@/lib/hooks/useEdges';
import { useOwnRider } from '@/lib/hooks/useRiders';
import { useRideHistory } from '@/lib/hooks/useRides';
import { themedStyles } from '@/lib/hooks/useTheme';

export function YouScreen(): ReactElement {
  const { t } = useTranslation('ride');
  const styles = useStyles();
  const navigation = useNavigation();
  const edges = useEdges();
  const covered = useBottomTabBarHeight();
  const profile = useOwnRider();
  const { query, rides } = useRideHistory();
  const [pulled, setPulled] = useState(false);

  const incomplete = !query.data || query.hasNextPage;
  const rest = { ...query, refetch: query.data ? query.fetchNextPage : query.refetch };

  function refresh(): void {
    setPulled(true);
    void Promise.all([profile.refetch(), query.refetch()]).then(() => setPulled(false));
  }

  return (
    <View style={[styles.page, { paddingTop: edges.top }]}>
      <FlashList
        data={rides}
        keyExtractor={(ride) => ride.id}
        renderItem={({ item }) => (
          <RideRow ride={item} onPress={() => navigation.navigate('PastRide', { id: item.id })} />
        )}
        ListHeaderComponent={YouHeader}
        ListFooterComponent={
          <View style={[styles.footer, { paddingBottom: covered + SPACE.lg }]}>
            {incomplete && <Unloaded query={rest} failedTitle={t('history.loadFailed')} rows={3} />}
            {!incomplete && rides.length === 0 && <NoRides />}
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={pulled}
        onRefresh={refresh}
        onEndReached={() =>
          query.hasNextPage && query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage })
        }
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.grouped },
  footer: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.sm },
}));
