import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JoinGroupRide } from '@/components/groupRide/JoinGroupRide';
import { GroupChatRow } from '@/components/groups/GroupChatRow';
import { Absent } from '@/components/layout/Absent';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { AttendButton } from '@/components/meetups/AttendButton';
import { Attendees } from '@/components/meetups/Attendees';
import { MeetingPlace } from '@/components/meetups/MeetingPlace';
import { MeetupHeading } from '@/components/meetups/MeetupHeading';
import { MeetupMenu } from '@/components/meetups/MeetupMenu';
import { RowGroup } from '@/components/ui/RowGroup';
import { pathTo } from '@/domain/links';
import { useReading } from '@/lib/hooks/useInbox';
import { useMeetup } from '@/lib/hooks/useMeetups';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

export function MeetupScreen({ route }: ScreenProps<'Meetup'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation('meetups');
  const { riderId } = useSession();
  const query = useMeetup(id);
  const meetup = query.data;
  useReading(pathTo('meetups', id));
  if (!meetup) return <Absent title={t('one')} query={query} />;

  return (
    <Page
      grouped
      top={<TopBar title={t('one')} trailing={<MeetupMenu meetup={meetup} />} />}
      footer={<AttendButton meetup={meetup} />}
    >
      <MeetupHeading meetup={meetup} />
      {meetup.attendeeIds.includes(riderId) && (
        <>
          <JoinGroupRide meetup={meetup} />
          <RowGroup>
            <GroupChatRow kind="meetup" id={id} title={t('chat')} />
          </RowGroup>
        </>
      )}
      <MeetingPlace meetup={meetup} />
      <Attendees meetup={meetup} />
    </Page>
  );
}
