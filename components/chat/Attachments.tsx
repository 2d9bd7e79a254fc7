import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TrackPreview } from '@/components/feed/TrackPreview';
import { ListingLink } from '@/components/market/ListingLink';
import { Gallery } from '@/components/media/Gallery';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/layout';
import { useSavedRoute, useSharedRoute } from '@/lib/hooks/useRoutes';
import { useSharedTrack } from '@/lib/hooks/useSecrets';
import { themedStyles } from '@/lib/hooks/useTheme';
import type { ShownMessage } from '@/lib/hooks/useThread';

function SentRoute({ id }: { readonly id: string }): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useSharedRoute(id).data;
  const without = t(route === null ? 'routeGone' : 'sorts.route');
  return (
    <Press
      label={route ? t('routeNamed', { name: route.name }) : without}
      disabled={route === null}
      style={styles.route}
      onPress={() => navigation.navigate('Route', { kind: 'sharedRoute', id })}
    >
      {route ? (
        <TrackPreview track={route.track} routeName={route.name} />
      ) : (
        <Text color="secondText" style={styles.without}>
          {without}
        </Text>
      )}
    </Press>
  );
}

/** Until the server has made the shared route, the phone cuts the saved one in the same way. */
function UnsentRoute({ id }: { readonly id: string }): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { route } = useSavedRoute(id);
  const track = useSharedTrack(route?.track);
  return (
    <View style={styles.route}>
      {route && track ? (
        <TrackPreview track={track} routeName={route.name} />
      ) : (
        <Text color="secondText" style={styles.without}>
          {t('sorts.route')}
        </Text>
      )}
    </View>
  );
}

export function Attachments({ message }: { readonly message: ShownMessage }): ReactElement {
  const styles = useStyles();
  const { photo, routeId, listingId, unsent } = message;
  return (
    <>
      {listingId && <ListingLink id={listingId} />}
      {routeId && (unsent ? <UnsentRoute id={routeId} /> : <SentRoute id={routeId} />)}
      {photo && (
        <View style={styles.photo}>
          <Gallery media={[photo]} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { overflow: 'hidden', borderRadius: RADIUS.card },
  route: { padding: SPACE.sm, borderRadius: RADIUS.card, backgroundColor: colors.card },
  without: { padding: SPACE.xs },
}));
