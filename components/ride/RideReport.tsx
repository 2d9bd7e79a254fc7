import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MapPanel } from '@/components/layout/MapPanel';
import { MapTop } from '@/components/layout/MapTop';
import { Callout } from '@/components/ui/Callout';
import { Columns } from '@/components/ui/Columns';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { RIDE_LIMITS } from '@/domain/ride/limits';
import type { RideFigures } from '@/domain/ride/ride';
import { useFormat } from '@/lib/hooks/useFormat';
import { useIsRoomy } from '@/lib/hooks/useTheme';

import { RideMap } from './RideMap';

interface Props {
  readonly title: string;
  readonly ride: RideFigures;
  readonly leading?: ReactNode;
  readonly notice?: ReactNode;
  /** Under the figures. */
  readonly details?: ReactNode;
  /** The main button, which always stays in view. */
  readonly action?: ReactNode;
  /** More buttons. Where room is short, they scroll with the figures. */
  readonly children: ReactNode;
}

/** A finished ride: its line, its figures, and why it does not count if it doesn't. */
export function RideReport(props: Props): ReactElement {
  const { title, ride, leading, notice, details, action, children } = props;
  const { t } = useTranslation('ride');
  const format = useFormat();
  const roomy = useIsRoomy();
  const averageKmh = (ride.distanceKm * 3600) / Math.max(1, ride.durationS);
  const limit = format.speed(RIDE_LIMITS.topSpeedKmh).text;

  return (
    <>
      <RideMap line={ride.line} />
      <MapTop leading={leading} />
      <MapPanel>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.report}>
          <View>
            <Text type="title" role="heading">
              {title}
            </Text>
            <Text color="secondText">{format.moment(ride.startedAt)}</Text>
          </View>
          {ride.flag && (
            <Callout title={t('flags.title')} body={t(`flags.${ride.flag}`, { limit })} />
          )}
          {notice}
          <Columns>
            <Figure
              type="largeFigure"
              label={t('figures.distance')}
              {...format.distance(ride.distanceKm)}
            />
            <Figure
              type="largeFigure"
              label={t('figures.time')}
              value={format.duration(ride.durationS)}
            />
          </Columns>
          <Columns>
            <Figure label={t('figures.average')} {...format.speed(averageKmh)} />
            <Figure label={t('figures.top')} {...format.speed(ride.maxSpeedKmh)} />
          </Columns>
          {details}
          {!roomy && <View style={styles.actions}>{children}</View>}
        </ScrollView>
        {roomy ? (
          <View style={styles.actions}>
            {action}
            {children}
          </View>
        ) : (
          action
        )}
      </MapPanel>
    </>
  );
}

const styles = StyleSheet.create({
  report: { gap: SPACE.lg },
  actions: { gap: SPACE.sm, marginTop: SPACE.xs },
});
