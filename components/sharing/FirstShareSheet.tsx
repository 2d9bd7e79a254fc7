import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HomeIcon from 'react-native-heroicons/outline/HomeIcon';

import { Point } from '@/components/ui/Point';
import { Sheet } from '@/components/ui/Sheet';
import type { LatLng } from '@/domain/geo/point';
import { useOwnPlace } from '@/lib/hooks/useLocation';
import { useAreaChanges } from '@/lib/hooks/usePrivateAreas';
import { useBeginSharing } from '@/lib/hooks/useSharing';

import { AudienceOptions } from './AudienceOptions';
import { HidingChoices } from './HidingChoices';

export function FirstShareSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('sharing');
  const here = useOwnPlace({ exact: true });
  const { hideAround } = useAreaChanges();
  const beginSharing = useBeginSharing();

  async function begin(home: LatLng | null): Promise<void> {
    onClose();
    if (!home || (await hideAround(home))) await beginSharing();
  }

  return (
    <Sheet title={t('first.title')} onClose={onClose}>
      <AudienceOptions />
      <Point icon={HomeIcon} {...t('first.home', { returnObjects: true })} />
      <HidingChoices here={here} onHide={begin} onPick={onClose} onShow={() => begin(null)} />
    </Sheet>
  );
}
