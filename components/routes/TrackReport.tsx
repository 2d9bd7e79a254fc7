import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import BookmarkIcon from 'react-native-heroicons/outline/BookmarkIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

import { BackButton } from '@/components/layout/BackButton';
import { MapPanel } from '@/components/layout/MapPanel';
import { MapTop } from '@/components/layout/MapTop';
import { RideMap } from '@/components/ride/RideMap';
import { Byline } from '@/components/social/Byline';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Menu, type MenuItem } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { type Route, routeIdFor, type TrackSource } from '@/domain/routes/route';
import { useSavedRoute } from '@/lib/hooks/useRoutes';

import { RideItButton } from './RideItButton';
import { TrackFigures } from './TrackFigures';
import { useKeepRoute } from './useKeepRoute';

interface Props {
  readonly source: TrackSource;
  readonly route: Pick<Route, 'name' | 'track' | 'authorId'>;
  readonly menu: readonly (MenuItem | false)[];
  /** It is one of the rider's saved routes, so there is nothing to save. */
  readonly own?: boolean;
  readonly children?: ReactNode;
}

/** A route, or a ride that was shared, on the map. */
export function TrackReport({ source, route, menu, own, children }: Props): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const { name, track, authorId } = route;
  const keep = useKeepRoute();
  const isSaved = Boolean(useSavedRoute(routeIdFor(source)).route);

  return (
    <>
      <RideMap line={track.line} />
      <MapTop
        leading={<BackButton floating />}
        trailing={menu.length > 0 && <Menu label={t('menu')} look="floating" items={menu} />}
      />
      <MapPanel>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.report}>
          <Text type="title" role="heading">
            {name}
          </Text>
          <View>
            <Byline riderId={authorId} detail={t('rodeIt')} />
          </View>
          <TrackFigures track={track} />
          {children}
        </ScrollView>
        <Columns stacking>
          {!own && (
            <Button
              label={t(isSaved ? 'isSaved' : 'common:save')}
              icon={isSaved ? CheckIcon : BookmarkIcon}
              look="tonal"
              disabled={isSaved}
              onPress={() => keep(source, { name, track, authorId })}
            />
          )}
          <RideItButton line={track.line} />
        </Columns>
      </MapPanel>
    </>
  );
}

const styles = StyleSheet.create({ report: { gap: SPACE.md } });
