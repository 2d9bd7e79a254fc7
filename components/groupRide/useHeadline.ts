import { useTranslation } from 'react-i18next';

import type { LatLng } from '@/domain/geo/point';
import { type LineUp, wayFor } from '@/domain/groupRide/lineUp';
import type { Summary } from '@/domain/groupRide/summary';
import { useFormat } from '@/lib/hooks/useFormat';
import { useSession } from '@/providers/contexts';

/** The one thing that a rider on a group ride most needs to know. */
export function useHeadline(
  summary: Summary | 'loading' | 'failed',
  { order }: LineUp,
  place: LatLng | null,
): { readonly text: string; readonly isUrgent?: boolean } {
  const { t } = useTranslation('groupRide', { keyPrefix: 'headline' });
  const format = useFormat();
  const { riderId } = useSession();
  if (typeof summary === 'string') return { text: t(summary) };

  const own = summary.riders.find((rider) => rider.riderId === riderId && rider.sighting);
  const way = place && wayFor(summary, riderId, place);
  if (!way) return { text: t('unlocated') };
  if (own?.isOffRoute) return { text: t('offRoute'), isUrgent: true };

  const { to, minutes } = way;
  const distance = format.gap(way.metres);
  if (own?.standing === 'dropped')
    return { text: to === 'group' ? t('droppedBy', { distance }) : t('dropped'), isUrgent: true };
  if (own?.standing === 'with' && to === 'group') {
    const position = order.findIndex((rider) => rider.riderId === riderId) + 1;
    return { text: t('placed', { position, of: order.length }) };
  }
  if (minutes === null) return { text: t(`at.${to}`) };
  if (own?.standing === 'with' && summary.hasStarted) return { text: t('alone') };
  return { text: t(`to.${to}`, { distance, minutes }) };
}
