import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import { Chip } from '@/components/ui/Chip';
import { useOnline } from '@/lib/hooks/useOnline';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Chip banner icon={SignalSlashIcon} tone="inverse" label={t('offline')} />
  );
}
