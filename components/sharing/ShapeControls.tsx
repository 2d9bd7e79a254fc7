import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { AREA_LIMITS } from '@/domain/privacy/limits';
import type { OutlineFault } from '@/domain/privacy/outline';
import { type AreaDraft, SHAPES } from '@/lib/hooks/useAreaDraft';
import { useFormat } from '@/lib/hooks/useFormat';

interface Props {
  readonly draft: AreaDraft;
  readonly fault: OutlineFault | null;
}

export function ShapeControls({ draft, fault }: Props): ReactElement {
  const { t } = useTranslation('sharing');
  const format = useFormat();
  const wrong = fault !== null && fault !== 'few_corners';
  return (
    <>
      <Segmented
        label={t('edit.shape')}
        options={SHAPES.map((value) => ({ value, label: t(`edit.shapes.${value}`) }))}
        value={draft.shape}
        onChange={draft.setShape}
      />
      <Text type="small" color={wrong ? 'danger' : 'secondText'} aria-live="polite">
        {t(`edit.hints.${wrong ? fault : draft.shape}`, { most: AREA_LIMITS.mostDrawnCorners })}
      </Text>
      {draft.shape === 'circle' && (
        <Segmented
          label={t('edit.size')}
          options={AREA_LIMITS.radiiM.map((value: number) => ({ value, label: format.gap(value) }))}
          value={draft.radiusM}
          onChange={draft.setRadiusM}
        />
      )}
    </>
  );
}
