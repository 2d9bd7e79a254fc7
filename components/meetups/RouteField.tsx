import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MapIcon from 'react-native-heroicons/outline/MapIcon';

import { TrackPreview } from '@/components/feed/TrackPreview';
import { HeldLine } from '@/components/outbox/HeldLine';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Unloaded } from '@/components/ui/Unloaded';
import type { LatLng } from '@/domain/geo/point';
import type { Route } from '@/domain/routes/route';
import { useMeetupTrack } from '@/lib/hooks/useMeetupPlan';
import { useSavedRoute } from '@/lib/hooks/useRoutes';

interface Placed {
  readonly place: LatLng | null;
}

interface Props extends Placed {
  readonly savedRouteId: string | null;
  onRemove(): void;
}

function Preview({ route, place }: Placed & { readonly route: Route }): ReactElement {
  const { t } = useTranslation(['meetups', 'common']);
  const { shared, uncoversEnd } = useMeetupTrack(route.track, place);
  if (shared.line.length === 0) return <Callout body={t('common:failures.nothing_visible')} />;
  return (
    <>
      <TrackPreview track={shared} routeName={route.name} />
      {uncoversEnd ? (
        <Callout body={t('route.uncovered')} />
      ) : (
        <Text type="small" color="secondText">
          {t('route.explained')}
        </Text>
      )}
    </>
  );
}

function ChosenRoute({ id, place }: Placed & { readonly id: string }): ReactElement {
  const { t } = useTranslation(['meetups', 'common']);
  const { route, query } = useSavedRoute(id);
  if (route) return <Preview route={route} place={place} />;
  if (route === null) return <Text color="secondText">{t('route.deleted')}</Text>;
  return <Unloaded query={query} failedTitle={t('common:loadFailed')} rows={1} />;
}

/** The meetup's route, exactly as others will get it. */
export function RouteField({ savedRouteId, place, onRemove }: Props): ReactElement {
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  if (!savedRouteId) {
    return (
      <RowGroup>
        <Row
          icon={MapIcon}
          title={t('route.add')}
          onPress={() => navigation.navigate('MeetupRoute')}
        />
      </RowGroup>
    );
  }
  return (
    <Section caption={t('route.preview')}>
      <ChosenRoute id={savedRouteId} place={place} />
      <HeldLine />
      <Button label={t('route.remove')} look="tonal" size="small" onPress={onRemove} />
    </Section>
  );
}
