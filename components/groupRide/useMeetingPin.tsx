import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MapPinIcon from 'react-native-heroicons/solid/MapPinIcon';

import { IconDisc } from '@/components/ui/IconDisc';
import { useGroupSummary } from '@/lib/hooks/useGroupRide';
import type { MapMarker } from '@/lib/ports/MapSurface';

export function useMeetingPin(isWanted: boolean): MapMarker[] {
  const { t } = useTranslation('groupRide');
  const at = useGroupSummary()?.place;
  const view = (
    <View accessible role="img" aria-label={t('meetingPoint')}>
      <IconDisc icon={MapPinIcon} tone="gold" />
    </View>
  );
  return at && isWanted ? [{ id: 'meetingPoint', at, view }] : [];
}
