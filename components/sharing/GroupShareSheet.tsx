import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HomeIcon from 'react-native-heroicons/outline/HomeIcon';

import { Button } from '@/components/ui/Button';
import { Point } from '@/components/ui/Point';
import { Sheet } from '@/components/ui/Sheet';
import type { LatLng } from '@/domain/geo/point';
import { isInAnyArea } from '@/domain/privacy/privateArea';
import { useOwnPlace } from '@/lib/hooks/useLocation';
import { usePreference } from '@/lib/hooks/usePreferences';
import { useAreaChanges, usePrivateAreas } from '@/lib/hooks/usePrivateAreas';
import { useBeginSharing, useSharingSwitch } from '@/lib/hooks/useSharing';

import { HidingChoices } from './HidingChoices';
import { MeetupAudience } from './MeetupAudience';

/** The offer at the start of a group ride. Closing it leaves the rider hidden. */
export function GroupShareSheet(): ReactElement {
  const { t } = useTranslation('sharing');
  const here = useOwnPlace({ exact: true });
  const [explained] = usePreference('sharingExplained');
  const areas = usePrivateAreas();
  const { hideAround } = useAreaChanges();
  const beginSharing = useBeginSharing();
  const [, setSharing] = useSharingSwitch();
  const decline = (): void => void setSharing(false);

  async function hideAndBegin(home: LatLng): Promise<void> {
    if (await hideAround(home)) await beginSharing();
  }

  return (
    <Sheet title={t('group.title')} onClose={decline}>
      <MeetupAudience />
      {explained || (here && isInAnyArea(here, areas)) ? (
        <>
          <Button label={t('group.share')} onPress={beginSharing} />
          <Button label={t('group.decline')} look="plain" size="small" onPress={decline} />
        </>
      ) : (
        <>
          <Point icon={HomeIcon} {...t('first.home', { returnObjects: true })} />
          <HidingChoices here={here} onHide={hideAndBegin} onShow={beginSharing} />
        </>
      )}
    </Sheet>
  );
}
