import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HomeIcon from 'react-native-heroicons/outline/HomeIcon';
import { useStore } from 'zustand';

import { Point } from '@/components/ui/Point';
import { Sheet } from '@/components/ui/Sheet';
import { useAreaChanges } from '@/lib/hooks/usePrivateAreas';
import { useSharingSwitch } from '@/lib/hooks/useSharing';
import { useSession } from '@/providers/contexts';

import { HidingChoices } from './HidingChoices';

/** Closing it without a choice switches sharing off. */
export function SameStartSheet(): ReactElement {
  const { t } = useTranslation('sharing');
  const { startGuard } = useSession();
  const { hideAround } = useAreaChanges();
  const [, setSharing] = useSharingSwitch();
  const start = useStore(startGuard.state, (starts) => starts.doubted);
  return (
    <Sheet title={t('again.title')} onClose={() => setSharing(false)}>
      <Point icon={HomeIcon} tone="warning" {...t('again.why', { returnObjects: true })} />
      <HidingChoices here={start} onHide={hideAround} onShow={startGuard.accept} />
    </Sheet>
  );
}
