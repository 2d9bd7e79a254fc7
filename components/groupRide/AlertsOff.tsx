import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useAlertAccess } from '@/lib/hooks/useAlertAccess';
import { useRemedy } from '@/lib/hooks/useTrackingHealth';
import { remedyForAlerts } from '@/lib/services/trackingHealth';

export function AlertsOff(): ReactElement | null {
  const { t } = useTranslation('groupRide');
  const access = useAlertAccess();
  const apply = useRemedy();
  if (access === null || access === 'allowed') return null;
  return (
    <Callout body={t('join.unheard')}>
      <Button
        label={t('join.allow')}
        look="plain"
        size="small"
        onPress={() => apply(remedyForAlerts(access))}
      />
    </Callout>
  );
}
