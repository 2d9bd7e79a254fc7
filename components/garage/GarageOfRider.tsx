import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { useGarage } from '@/lib/hooks/useGarage';

import { ScooterRow } from './ScooterRow';

/** On a profile: a row for each scooter, or nothing. */
export function GarageOfRider({ riderId }: { readonly riderId: string }): ReactElement | null {
  const { t } = useTranslation('garage');
  const { navigate } = useNavigation();
  const scooters = useGarage(riderId).data;
  if (!scooters?.length) return null;
  return (
    <RowGroup caption={t('title')}>
      {scooters.map((scooter) => (
        <ScooterRow
          key={scooter.id}
          scooter={scooter}
          onPress={() => navigate('Garage', { riderId })}
        />
      ))}
    </RowGroup>
  );
}
