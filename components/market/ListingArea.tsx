import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MapIcon from 'react-native-heroicons/outline/MapIcon';

import { Point } from '@/components/ui/Point';
import { Section } from '@/components/ui/Section';
import { metresBetween } from '@/domain/geo/point';
import type { Listing } from '@/domain/market/listing';
import { useFormat } from '@/lib/hooks/useFormat';
import { useVicinity } from '@/lib/hooks/useVicinity';

import { AreaMap } from './AreaMap';

interface Props {
  readonly listing: Listing;
  readonly isOwn: boolean;
}

export function ListingArea({ listing: { city, place }, isOwn }: Props): ReactElement {
  const { t } = useTranslation('market');
  const format = useFormat();
  const near = useVicinity();
  const distance = near && !isOwn && format.wholeDistance(metresBetween(near, place) / 1000);
  return (
    <Section caption={t('detail.area')}>
      <AreaMap label={t('detail.areaMap')} place={place} />
      <Point
        icon={MapIcon}
        title={distance ? t('detail.away', { city, distance }) : city}
        body={t('detail.rough')}
      />
    </Section>
  );
}
