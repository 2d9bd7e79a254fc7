import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Callout } from '@/components/ui/Callout';
import { areaFailureIn } from '@/lib/services/outbox/parcel';
import { useSession } from '@/providers/contexts';

/** Beside a line that has yet to be shared: why it waits, if a private area was refused. */
export function HeldLine(): ReactElement | null {
  const { t } = useTranslation();
  const failure = useStore(useSession().outbox.parcels, areaFailureIn);
  return failure && <Callout title={t('unsent.area')} body={t('unsent.lineHeld')} />;
}
