import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import WrenchIcon from 'react-native-heroicons/outline/WrenchIcon';

import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { RADIUS } from '@/constants/layout';
import { nameOfScooter } from '@/domain/garage/scooter';
import type { ScooterChoice } from '@/lib/hooks/useGarage';
import { themedStyles } from '@/lib/hooks/useTheme';

import { ScooterRow } from './ScooterRow';

/** Which odometer a ride raises. A rider with an empty garage is not asked. */
export function ScooterPicker({ scooters, chosenId, choose }: ScooterChoice): ReactElement | null {
  const { t } = useTranslation('garage');
  const styles = useStyles();
  const [asking, setAsking] = useState(false);
  if (scooters.length === 0) return null;

  const chosen = scooters.find(({ id }) => id === chosenId);
  const choiceOf = (id: string | null) => ({
    chosen: id === chosenId,
    onPress() {
      choose(id);
      setAsking(false);
    },
  });
  return (
    <View style={styles.rows}>
      <Row
        icon={WrenchIcon}
        title={chosen ? t('choice.on', { scooter: nameOfScooter(chosen) }) : t('choice.onAnother')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet title={t('choice.title')} onClose={() => setAsking(false)}>
          <View role="radiogroup" aria-label={t('choice.title')} style={styles.rows}>
            {scooters.map((scooter) => (
              <ScooterRow key={scooter.id} scooter={scooter} {...choiceOf(scooter.id)} />
            ))}
            <Row
              picture={<IconDisc icon={MinusIcon} />}
              title={t('choice.another')}
              {...choiceOf(null)}
            />
          </View>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rows: { overflow: 'hidden', borderRadius: RADIUS.field, backgroundColor: colors.field },
}));
