import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowsRightLeftIcon from 'react-native-heroicons/outline/ArrowsRightLeftIcon';

import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { UNITS, type Units } from '@/domain/rider/preferences';

interface Props {
  readonly value: Units;
  onChange(units: Units): void;
}

export function UnitsRow({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const options = UNITS.map((units) => ({
    value: units,
    label: t(`common:units.${units}.length`),
  }));
  return (
    <Row icon={ArrowsRightLeftIcon} title={t('units')}>
      <Segmented label={t('units')} options={options} value={value} onChange={onChange} />
    </Row>
  );
}
