import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MeetupPin } from '@/components/meetups/MeetupPin';
import { useGroupSummary } from '@/lib/hooks/useGroupRide';
import type { MapMarker } from '@/lib/ports/MapSurface';

export function useMeetingPin(isWanted: boolean): MapMarker[] {
  const { t } = useTranslation('groupRide');
  const at = useGroupSummary()?.place;
  const view = (
    <View accessible role="img" aria-label={t('meetingPoint')}>
      <MeetupPin />
    </View>
  );
  return at && isWanted ? [{ id: 'meetingPoint', at, view }] : [];
}
