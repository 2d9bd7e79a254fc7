import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/ui/Columns';
import { Figure } from '@/components/ui/Figure';
import { useFormat } from '@/lib/hooks/useFormat';
import type { WorldView } from '@/lib/hooks/useWorldView';

export function WorldTotals({ view }: { readonly view: WorldView }): ReactElement {
  const { t } = useTranslation('world');
  const format = useFormat();
  const { cellCount, coverage, ground } = view;

  function worded(share: number): string {
    const percent = format.percent(share);
    return ground.isEstimate && share > 0 ? t('totals.estimate', { percent }) : percent;
  }

  return (
    <Columns>
      <Figure label={t('totals.cells')} value={format.count(cellCount)} />
      <Figure
        label={t('totals.coverage', { city: ground.city.name })}
        value={coverage === null ? t('totals.unknown') : worded(coverage)}
      />
    </Columns>
  );
}
