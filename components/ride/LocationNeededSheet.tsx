import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import { Button } from '@/components/ui/Button';
import { Point } from '@/components/ui/Point';
import { Sheet } from '@/components/ui/Sheet';
import type { LackingAccess } from '@/lib/hooks/useStartRide';
import { reportError } from '@/lib/utils/reportError';
import { useServices } from '@/providers/contexts';

interface Props {
  readonly access: LackingAccess;
  onClose(): void;
}

export function LocationNeededSheet({ access, onClose }: Props): ReactElement {
  const { t } = useTranslation('ride');
  const { location } = useServices();
  return (
    <Sheet title={t('location.title')} onClose={onClose}>
      <Point
        icon={MapPinIcon}
        {...t(`location.${access === 'unasked' ? 'denied' : access}`, { returnObjects: true })}
      />
      <Button
        label={t('location.openSettings')}
        onPress={() => {
          onClose();
          location.openSystemSettings().catch(reportError);
        }}
      />
    </Sheet>
  );
}
