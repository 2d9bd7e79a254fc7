import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PANEL_OVERLAP } from '@/components/layout/MapPanel';
import { Dot } from '@/components/map/Dot';
import { FramedMap } from '@/components/map/FramedMap';
import { decodePath } from '@/domain/geo/polyline';
import type { RideFigures } from '@/domain/ride/ride';

export function RideMap({ line }: Pick<RideFigures, 'line'>): ReactElement {
  const { t } = useTranslation('ride');
  const paths = line.map(decodePath);
  const places = paths.flat();
  const [start, finish] = [places[0], places.at(-1)];
  const markers = [
    start && { id: 'start', at: start, view: <Dot label={t('map.start')} color="line" /> },
    finish && { id: 'finish', at: finish, view: <Dot label={t('map.finish')} color="gold" /> },
  ].filter((marker) => marker !== undefined);

  return (
    <FramedMap
      label={t('map.label')}
      places={places}
      trail={[paths]}
      markers={markers}
      creditInset={PANEL_OVERLAP}
    />
  );
}
