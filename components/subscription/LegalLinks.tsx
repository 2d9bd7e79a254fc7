import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CreditCardIcon from 'react-native-heroicons/outline/CreditCardIcon';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { OperatorRows } from '@/components/settings/OperatorRows';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Point } from '@/components/ui/Point';
import { Sheet } from '@/components/ui/Sheet';

const PRIVACY = [
  ['payment', CreditCardIcon],
  ['shown', EyeIcon],
  ['kept', LockClosedIcon],
  ['deletion', TrashIcon],
] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation('subscription');
  const { navigate } = useNavigation();
  const [reading, setReading] = useState(false);
  return (
    <>
      <Columns stacking>
        <Button label={t('terms')} look="plain" size="small" onPress={() => navigate('Terms')} />
        <Button
          label={t('privacy.title')}
          look="plain"
          size="small"
          onPress={() => setReading(true)}
        />
      </Columns>
      {reading && (
        <Sheet title={t('privacy.title')} onClose={() => setReading(false)}>
          {PRIVACY.map(([point, icon]) => (
            <Point key={point} icon={icon} {...t(`privacy.${point}`, { returnObjects: true })} />
          ))}
          <OperatorRows />
        </Sheet>
      )}
    </>
  );
}
