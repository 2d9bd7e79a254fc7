import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';

import { Chip } from '@/components/ui/Chip';
import { Columns } from '@/components/ui/Columns';
import { Figure } from '@/components/ui/Figure';
import type { Track } from '@/domain/routes/track';
import { useFormat } from '@/lib/hooks/useFormat';

export function TrackFigures({ track }: { readonly track: Track }): ReactElement {
  const { t } = useTranslation(['ride', 'routes']);
  const format = useFormat();
  return (
    <>
      <Columns>
        <Figure label={t('figures.distance')} {...format.distance(track.distanceKm)} />
        <Figure label={t('figures.time')} value={format.duration(track.durationS)} />
      </Columns>
      {track.cutFor !== null && (
        <Chip icon={ShieldCheckIcon} tone="tint" label={t('routes:visiblePart')} />
      )}
    </>
  );
}
