import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MarkerPress } from '@/components/map/MarkerPress';
import { PAGE_SIZE } from '@/domain/page';
import { useCalendar } from '@/lib/hooks/useCalendar';
import { useNearbyMeetups, useOwnMeetups } from '@/lib/hooks/useMeetups';
import type { MapMarker } from '@/lib/ports/MapSurface';

import { MeetupPin } from './MeetupPin';

/** The soonest meetups nearby, and all that the rider is going to. */
export function useMeetupPins(shown: boolean): readonly MapMarker[] {
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  const calendar = useCalendar();
  const nearby = useNearbyMeetups({ enabled: shown }).rows.slice(0, PAGE_SIZE);
  const own = useOwnMeetups({ enabled: shown }).rows;
  if (!shown) return [];

  const byId = new Map([...own, ...nearby].map((meetup) => [meetup.id, meetup]));
  // Where several share a meeting point, the soonest lies on top.
  return [...byId.values()]
    .sort((a, b) => b.startsAt - a.startsAt)
    .map(({ id, title, place, startsAt }) => ({
      id: `meetup-${id}`,
      at: place,
      view: (
        <MarkerPress
          label={t('pin', { title, day: calendar.day(startsAt) })}
          onPress={() => navigation.navigate('Meetup', { id })}
        >
          <MeetupPin />
        </MarkerPress>
      ),
    }));
}
