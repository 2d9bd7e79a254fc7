import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';

import { Button } from '@/components/ui/Button';
import { Point } from '@/components/ui/Point';
import { SIZE, SPACE } from '@/constants/layout';
import { useRemedy } from '@/lib/hooks/useTrackingHealth';
import type { Check } from '@/lib/services/trackingHealth';

export const HEALTH_LOOKS = {
  fine: { icon: CheckIcon, tone: 'tint' },
  waiting: { icon: EllipsisHorizontalIcon, tone: 'tint' },
  searching: { icon: EllipsisHorizontalIcon, tone: 'tint' },
  optional: { icon: InformationCircleIcon, tone: 'tint' },
  risky: { icon: ExclamationTriangleIcon, tone: 'warning' },
  blocked: { icon: NoSymbolIcon, tone: 'warning' },
} as const;

export function HealthCheck({ name, state, remedy }: Check): ReactElement {
  const { t } = useTranslation(['settings', 'ride']);
  const apply = useRemedy();
  const { title, fine, failing } = t(`health.checks.${name}`, { returnObjects: true });
  const finding = state === 'fine' ? fine : failing;
  const asks = remedy === 'askWhileUsing' || remedy === 'askAlways' || remedy === 'askAlerts';

  return (
    <View role="group" aria-label={title} style={styles.check}>
      <Point
        {...HEALTH_LOOKS[state]}
        title={title}
        body={state === 'waiting' || state === 'searching' ? t(`health.${state}`) : finding}
      />
      {remedy && (
        <Button
          label={asks ? t('health.continue') : t('ride:location.openSettings')}
          look={state === 'blocked' ? 'filled' : 'tonal'}
          size="small"
          style={styles.remedy}
          onPress={() => apply(remedy)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  check: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  remedy: { alignSelf: 'flex-start', marginStart: SIZE.touch + SPACE.md },
});
