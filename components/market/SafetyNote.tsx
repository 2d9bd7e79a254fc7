import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';

import { Card } from '@/components/ui/Card';
import { Point } from '@/components/ui/Point';

export function SafetyNote(): ReactElement {
  const { t } = useTranslation('market');
  return (
    <Card>
      <Point icon={ShieldCheckIcon} {...t('safety', { returnObjects: true })} />
    </Card>
  );
}
