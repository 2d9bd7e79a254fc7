import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/layout';
import type { NearbyRider } from '@/lib/stores/ridersOnMap';

import { type Choosing, NearbyRow } from './NearbyRow';

interface Props extends Choosing {
  readonly riders: readonly NearbyRider[];
  onClose(): void;
}

/** Lists riders who are on the same spot, where no zoom would part them. */
export function CrowdSheet({ riders, onClose, ...choosing }: Props): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Sheet title={t('crowd', { count: riders.length })} overMap onClose={onClose}>
      <View style={styles.rows}>
        {riders.map((rider) => (
          <NearbyRow key={rider.riderId} rider={rider} {...choosing} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.md } });
