import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/ui/CardRow';
import { type Meetup, seatsTaken } from '@/domain/meetups/meetup';
import { useCalendar } from '@/lib/hooks/useCalendar';

import { DateTile } from './DateTile';
import { MeetupChips, useMeetupChips } from './MeetupChips';

export function MeetupRow({ meetup }: { readonly meetup: Meetup }): ReactElement {
  const { id, title, startsAt, capacity } = meetup;
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  const calendar = useCalendar();
  const chips = useMeetupChips(meetup);
  const seats = t('seats', { taken: seatsTaken(meetup), capacity });
  return (
    <CardRow
      picture={<DateTile at={startsAt} />}
      title={title}
      detail={[calendar.weekdayAndTime(startsAt), seats].join(' · ')}
      label={[
        title,
        calendar.zonedMoment(startsAt),
        seats,
        ...chips.map(({ label }) => label),
      ].join(', ')}
      onPress={() => navigation.navigate('Meetup', { id })}
    >
      <MeetupChips chips={chips} />
    </CardRow>
  );
}
