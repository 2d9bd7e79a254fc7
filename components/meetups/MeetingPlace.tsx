import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapIcon from 'react-native-heroicons/outline/MapIcon';

import { FramedMap } from '@/components/map/FramedMap';
import { RiderText } from '@/components/social/RiderText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SIZE, SPACE } from '@/constants/layout';
import { type LatLng, travel } from '@/domain/geo/point';
import { decodePath } from '@/domain/geo/polyline';
import type { Meetup } from '@/domain/meetups/meetup';
import { useFormat } from '@/lib/hooks/useFormat';
import { useSharedRoute } from '@/lib/hooks/useRoutes';

import { MeetupPin } from './MeetupPin';

/** Close enough to read the streets. The whole route is a tap away. */
const AROUND_M = 200;

function PlaceMap({ place, line }: { place: LatLng; line?: readonly string[] }): ReactElement {
  const { t } = useTranslation('meetups');
  const paths = (line ?? []).map(decodePath);
  return (
    <View style={styles.map}>
      <FramedMap
        label={t('placeMap')}
        places={[travel(place, 0, AROUND_M), travel(place, 180, AROUND_M)]}
        trail={[paths]}
        markers={[{ id: 'meeting-point', at: place, view: <MeetupPin /> }]}
      />
    </View>
  );
}

function PlaceAndRoute({ place, id }: { place: LatLng; id: string }): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const route = useSharedRoute(id).data;
  return (
    <>
      <PlaceMap place={place} line={route?.track.line} />
      {route && route.track.line.length > 0 && (
        <Row
          icon={MapIcon}
          title={route.name}
          value={format.distance(route.track.distanceKm).text}
          onPress={() => navigation.navigate('Route', { kind: 'sharedRoute', id })}
        />
      )}
    </>
  );
}

/** Where to be, which way the ride goes, and what the organiser has to say. */
export function MeetingPlace({ meetup }: { readonly meetup: Meetup }): ReactElement {
  const { place, routeId, description } = meetup;
  const { t } = useTranslation('meetups');
  return (
    <RowGroup caption={t('place')}>
      {routeId ? <PlaceAndRoute place={place} id={routeId} /> : <PlaceMap place={place} />}
      {description !== '' && <RiderText text={description} style={styles.description} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  map: { height: 4 * SIZE.field },
  description: { padding: SPACE.lg },
});
