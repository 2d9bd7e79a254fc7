import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import WrenchIcon from 'react-native-heroicons/outline/WrenchIcon';

import { Picture } from '@/components/media/Picture';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { RADIUS, SIZE } from '@/constants/layout';
import { nameOfScooter, odometerKm, type Scooter } from '@/domain/garage/scooter';
import { useFormat } from '@/lib/hooks/useFormat';

interface Props {
  readonly scooter: Scooter;
  readonly chosen?: boolean;
  onPress(): void;
}

export function ScooterRow({ scooter, ...row }: Props): ReactElement {
  const [photo] = scooter.photos;
  return (
    <Row
      picture={
        photo ? (
          <Picture media={{ ...photo, alt: '' }} style={styles.photo} />
        ) : (
          <IconDisc icon={WrenchIcon} />
        )
      }
      title={nameOfScooter(scooter)}
      detail={useFormat().roughDistance(odometerKm(scooter)).text}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: SIZE.touch, height: SIZE.touch, borderRadius: RADIUS.small },
});
