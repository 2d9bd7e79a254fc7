import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Absent } from '@/components/layout/Absent';
import { ListingForm } from '@/components/market/ListingForm';
import { useOwnRider } from '@/lib/hooks/useRiders';
import { useVicinity } from '@/lib/hooks/useVicinity';

export function NewListingScreen(): ReactElement {
  const { t } = useTranslation('market');
  const profile = useOwnRider();
  const near = useVicinity();
  return near ? <ListingForm near={near} /> : <Absent title={t('form.new')} query={profile} />;
}
