import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertAccess } from '@/lib/ports/DeviceAlerts';
import { reportError } from '@/lib/utils/reportError';
import { useServices } from '@/providers/contexts';

/** Null until the system has answered. */
export function useAlertAccess(): AlertAccess | null {
  const { alerts } = useServices();
  const [access, setAccess] = useState<AlertAccess | null>(null);
  useEffect(() => {
    const read = (): void => void alerts.readAccess().then(setAccess, reportError);
    read();
    return alerts.onAccessStale(read);
  }, [alerts]);
  return access;
}

/** The system shows no prompt to a rider who has answered for good. */
export function useAskForAlerts(): () => Promise<void> {
  const { t } = useTranslation('ride');
  const { alerts } = useServices();
  return () => alerts.ask(t('notices.channels', { returnObjects: true }));
}
