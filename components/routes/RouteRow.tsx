import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineSketch } from '@/components/ride/LineSketch';
import { useRiderName } from '@/components/social/useRiderName';
import { CardRow } from '@/components/ui/CardRow';
import type { Route } from '@/domain/routes/route';
import { useFormat } from '@/lib/hooks/useFormat';
import { useDirection } from '@/lib/hooks/useLanguage';
import { anchor } from '@/lib/i18n/bidi';

import { VisibilityChip } from './VisibilityChip';

interface Props {
  readonly route: Pick<Route, 'name' | 'city' | 'authorId' | 'track'> &
    Partial<Pick<Route, 'visibility'>>;
  onPress(): void;
}

export function RouteRow({ route, onPress }: Props): ReactElement {
  const { name, city, authorId, track, visibility } = route;
  const { t } = useTranslation('routes');
  const by = t('by', { name: useRiderName(authorId) });
  return (
    <CardRow
      picture={<LineSketch line={track.line} />}
      title={name}
      value={useFormat().distance(track.distanceKm).text}
      detail={anchor([city, by].filter(Boolean).join(' · '), useDirection())}
      onPress={onPress}
    >
      {visibility === 'public' && <VisibilityChip visibility={visibility} />}
    </CardRow>
  );
}
