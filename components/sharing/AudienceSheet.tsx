import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import { AudienceOptions } from './AudienceOptions';

export function AudienceSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  return (
    <Sheet title={t('audience.title')} overMap onClose={onClose}>
      <AudienceOptions />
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
