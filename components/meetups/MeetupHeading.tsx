import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import type { Meetup } from '@/domain/meetups/meetup';
import { useCalendar } from '@/lib/hooks/useCalendar';
import { useIsCramped } from '@/lib/hooks/useTheme';

import { DateTile } from './DateTile';
import { MeetupChips, useMeetupChips } from './MeetupChips';

export function MeetupHeading({ meetup }: { readonly meetup: Meetup }): ReactElement {
  const calendar = useCalendar();
  const cramped = useIsCramped();
  const chips = useMeetupChips(meetup);
  return (
    <Card style={styles.card}>
      {!cramped && <DateTile at={meetup.startsAt} />}
      <View style={styles.words}>
        <Text type="title" role="heading">
          {meetup.title}
        </Text>
        <Text color="secondText">{calendar.zonedMoment(meetup.startsAt)}</Text>
        <MeetupChips chips={chips} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  words: { flex: 1, justifyContent: 'center', gap: SPACE.hair },
});
