import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AtSymbolIcon from 'react-native-heroicons/outline/AtSymbolIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useOperatorLinks } from '@/lib/hooks/useOperatorLinks';
import { useServices } from '@/providers/contexts';

export function OperatorRows(): ReactElement {
  const { t } = useTranslation('settings');
  const { email } = useServices().operator;
  const open = useOperatorLinks();
  return (
    <RowGroup>
      <Row icon={LockClosedIcon} title={t('operator.privacy')} onPress={open.privacy} />
      <Row icon={ShieldCheckIcon} title={t('operator.childSafety')} onPress={open.childSafety} />
      <Row icon={AtSymbolIcon} title={t('operator.email')} detail={email} onPress={open.email} />
    </RowGroup>
  );
}
