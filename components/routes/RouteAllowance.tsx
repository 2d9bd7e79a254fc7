import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useRouteAllowance } from '@/lib/hooks/useSaveRoute';

/** How near a free rider is to their limit, so that reaching it is no surprise. */
export function RouteAllowance(): ReactElement | null {
  const { t } = useTranslation('routes');
  const { saved, most } = useRouteAllowance();
  if (saved === 0 || most === Infinity) return null;
  return (
    <Text type="small" color="secondText" centred>
      {t('allowance', { saved, most })}
    </Text>
  );
}
