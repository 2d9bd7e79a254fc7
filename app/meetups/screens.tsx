import { Screen } from '../navigation/Stack';
import { EditMeetupScreen } from './EditMeetupScreen';
import { MeetupRouteScreen } from './MeetupRouteScreen';
import { MeetupScreen } from './MeetupScreen';
import { MeetupsScreen } from './MeetupsScreen';

export const MEETUPS_SCREENS = (
  <>
    <Screen name="Meetups" component={MeetupsScreen} />
    <Screen name="Meetup" component={MeetupScreen} />
    <Screen name="EditMeetup" component={EditMeetupScreen} />
    <Screen name="MeetupRoute" component={MeetupRouteScreen} />
  </>
);
