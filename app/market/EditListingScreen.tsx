import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Absent } from '@/components/layout/Absent';
import { ListingForm } from '@/components/market/ListingForm';
import { useListing } from '@/lib/hooks/useMarket';

import type { ScreenProps } from '../navigation/Stack';

export function EditListingScreen({ route }: ScreenProps<'EditListing'>): ReactElement {
  const { t } = useTranslation('market');
  const query = useListing(route.params.id);
  return query.data ? (
    <ListingForm listing={query.data} near={query.data.place} />
  ) : (
    <Absent title={t('form.edit')} query={query} />
  );
}
