import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Sheet } from '@/components/ui/Sheet';
import { useRideSharing, useVisibility } from '@/lib/hooks/useSharing';

import { AudienceOptions } from './AudienceOptions';
import { RideAudience } from './RideAudience';

export function AudienceSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const isUsual = useRideSharing() === null;
  const { visibility } = useVisibility();
  return (
    <Sheet title={t('audience.title')} overMap onClose={onClose}>
      {visibility === 'no_audience' && <Callout body={t('lost')} />}
      {isUsual ? <AudienceOptions /> : <RideAudience />}
      <Button
        label={t('areas.title')}
        icon={ShieldCheckIcon}
        look="tonal"
        onPress={() => {
          onClose();
          navigation.navigate('PrivateAreas');
        }}
      />
    </Sheet>
  );
}
