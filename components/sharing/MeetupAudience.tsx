import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';

import { Point } from '@/components/ui/Point';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { useFormat } from '@/lib/hooks/useFormat';

export function MeetupAudience(): ReactElement {
  const { t } = useTranslation('sharing');
  const precision = useFormat().gap(LIVE_LIMITS.gridM);
  return (
    <>
      <Point icon={EyeIcon} title={t('group.who')} body={t('audience.what', { precision })} />
      <Point icon={ClockIcon} title={t('oneRide.title')} body={t('group.afterwards')} />
    </>
  );
}
